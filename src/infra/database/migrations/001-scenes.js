export const sceneTables = [];
