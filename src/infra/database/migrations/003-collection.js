export const collectionTables = [];
