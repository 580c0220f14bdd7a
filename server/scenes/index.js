export function setUpScenes() {}
