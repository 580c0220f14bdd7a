export const cameraPorts = () => ({});
