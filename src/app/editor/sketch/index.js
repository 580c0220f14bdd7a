export const sketchTool = {};
