export const assetTables = [];
