export const useSession = () => ({status: 'loading'});
