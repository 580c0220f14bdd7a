export const useSettings = () => ({});
