export function setUpAssets() {}
