export const chartViews = {};
