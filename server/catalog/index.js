export function setUpCatalog() {}
