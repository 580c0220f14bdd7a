export const sharingPorts = () => ({});
