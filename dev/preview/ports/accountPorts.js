export const accountPorts = () => ({});
