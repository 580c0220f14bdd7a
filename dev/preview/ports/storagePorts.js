export const storagePorts = () => ({});
