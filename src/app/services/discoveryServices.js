export const openDiscoveryServices = async () => ({});
