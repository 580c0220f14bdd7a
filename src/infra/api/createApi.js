export const createApi = () => ({});
