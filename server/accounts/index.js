export function setUpAccounts() {}
