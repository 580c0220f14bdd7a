export const exportTool = {};
