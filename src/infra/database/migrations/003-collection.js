export const collectionTables = [
    // `saved_key` names the snapshot whose files are on this device. `wanted` says that they should be.
    `CREATE TABLE collected (
        id TEXT PRIMARY KEY,
        publication TEXT NOT NULL,
        wanted INTEGER NOT NULL,
        saved_key TEXT,
        keep_offline INTEGER NOT NULL,
        used_at INTEGER NOT NULL
    )`,
    `CREATE TABLE collected_assets (
        publication_id TEXT NOT NULL REFERENCES collected (id) ON DELETE CASCADE,
        asset_id TEXT NOT NULL,
        PRIMARY KEY (publication_id, asset_id)
    )`,
];
