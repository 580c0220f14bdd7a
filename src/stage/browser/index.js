export const browserViews = {};
