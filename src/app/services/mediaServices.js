export const openMediaServices = async () => ({});
