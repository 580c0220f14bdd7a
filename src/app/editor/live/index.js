export const liveTool = {};
