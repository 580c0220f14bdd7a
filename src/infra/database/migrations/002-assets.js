export const assetTables = [
    `CREATE TABLE assets (
        id TEXT PRIMARY KEY,
        fields TEXT NOT NULL,
        pending INTEGER NOT NULL,
        device_bytes INTEGER NOT NULL,
        used_at INTEGER NOT NULL
    )`,
];
