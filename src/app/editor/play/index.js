export const playTool = {};
