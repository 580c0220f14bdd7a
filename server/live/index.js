export function setUpLive() {}
