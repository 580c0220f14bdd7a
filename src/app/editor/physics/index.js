export const physicsTool = {};
