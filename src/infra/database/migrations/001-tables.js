export const firstTables = [
    // core/ports/sceneStore.js says what the columns mean.
    `CREATE TABLE scenes (
        id TEXT PRIMARY KEY,
        title TEXT NOT NULL,
        sortTitle TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        editedAt INTEGER NOT NULL,
        usedAt INTEGER NOT NULL DEFAULT 0,
        baseVersion INTEGER NOT NULL DEFAULT 0,
        serverVersion INTEGER NOT NULL DEFAULT 0,
        conflictVersion INTEGER NOT NULL DEFAULT 0,
        downloaded INTEGER NOT NULL DEFAULT 0,
        filesReady INTEGER NOT NULL DEFAULT 0,
        keepOffline INTEGER NOT NULL DEFAULT 0,
        copyOf TEXT,
        unsent INTEGER NOT NULL DEFAULT 0,
        cause TEXT,
        saveId TEXT,
        saveCause TEXT,
        setAside INTEGER NOT NULL DEFAULT 0,
        deleting INTEGER NOT NULL DEFAULT 0,
        gone INTEGER NOT NULL DEFAULT 0,
        thumbnail TEXT,
        thumbnailUnsent INTEGER NOT NULL DEFAULT 0,
        thumbnailKey TEXT,
        serverThumbnailKey TEXT
    )`,
    'CREATE INDEX scenesByEdit ON scenes (editedAt, id)',
    'CREATE INDEX scenesByCreation ON scenes (createdAt, id)',
    'CREATE INDEX scenesByTitle ON scenes (sortTitle, id)',

    // Revision 0 means that `synced` is the record. Otherwise `present` is, and a null there is a tombstone.
    `CREATE TABLE records (
        sceneId TEXT NOT NULL REFERENCES scenes ON DELETE CASCADE,
        id TEXT NOT NULL,
        collection TEXT NOT NULL,
        revision INTEGER NOT NULL DEFAULT 0,
        frozenRevision INTEGER NOT NULL DEFAULT 0,
        synced TEXT,
        present TEXT,
        frozen TEXT,
        PRIMARY KEY (sceneId, id)
    )`,
    'CREATE INDEX unsentRecords ON records (sceneId) WHERE revision > 0',
    "CREATE INDEX objectRecords ON records (sceneId) WHERE collection = 'objects'",

    'CREATE TABLE conflicts (sceneId TEXT PRIMARY KEY REFERENCES scenes ON DELETE CASCADE, other TEXT NOT NULL)',
    'CREATE TABLE sidesSetAside (id TEXT PRIMARY KEY, sceneId TEXT NOT NULL REFERENCES scenes ON DELETE CASCADE, body TEXT NOT NULL)',
    'CREATE TABLE listCursor (id INTEGER PRIMARY KEY CHECK (id = 1), since TEXT NOT NULL)',

    `CREATE TABLE assets (
        id TEXT PRIMARY KEY,
        fields TEXT NOT NULL,
        pending INTEGER NOT NULL,
        deviceBytes INTEGER NOT NULL,
        usedAt INTEGER NOT NULL
    )`,

    // `savedKey` names the snapshot whose files are on this device. `wanted` says that they should be.
    `CREATE TABLE collected (
        id TEXT PRIMARY KEY,
        publication TEXT NOT NULL,
        wanted INTEGER NOT NULL,
        savedKey TEXT,
        keepOffline INTEGER NOT NULL,
        usedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE collectedAssets (
        publicationId TEXT NOT NULL REFERENCES collected ON DELETE CASCADE,
        assetId TEXT NOT NULL,
        PRIMARY KEY (publicationId, assetId)
    )`,
];
