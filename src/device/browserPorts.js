export const browserPorts = () => ({});
