export const cameraTool = {};
