export const chartTool = {};
