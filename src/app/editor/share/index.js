export const shareTool = {};
