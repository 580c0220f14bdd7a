export const mediaViews = {};
