export function setUpDiscovery() {}
