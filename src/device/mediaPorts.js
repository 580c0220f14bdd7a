export const mediaPorts = () => ({});
