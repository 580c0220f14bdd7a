export const sketchViews = {};
