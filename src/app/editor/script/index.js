export const scriptTool = {};
