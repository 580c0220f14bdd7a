export const browserTool = {};
