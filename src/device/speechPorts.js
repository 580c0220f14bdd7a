export const speechPorts = () => ({});
