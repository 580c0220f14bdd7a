export const snapshotPorts = () => ({});
