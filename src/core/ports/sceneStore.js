/**
 * What the device knows about one scene. Flags are read back as 1 and 0, and times are in milliseconds.
 * @typedef {object} SceneRow
 * @property {string} id
 * @property {string} title
 * @property {number} createdAt
 * @property {number} editedAt shown and sorted by; it decides nothing
 * @property {number} usedAt when it was last opened here, or 0
 * @property {number} baseVersion the server's version that the synced records are of; 0 until the first save
 * @property {number} serverVersion the newest version heard of
 * @property {number} conflictVersion the version of the stored other side, or 0
 * @property {boolean} downloaded its records are here
 * @property {boolean} filesReady so are its assets
 * @property {boolean} keepOffline
 * @property {?string} copyOf the scene whose records this duplicate still has to fetch
 * @property {boolean} unsent it has changed since the last save was frozen
 * @property {?string} cause why the next save is made, when not for plain edits
 * @property {?string} saveId the frozen save that has no answer yet
 * @property {?string} saveCause
 * @property {number} setAside how many sides of conflicts wait to go to History
 * @property {boolean} deleting deleted here, and the server hasn't agreed yet
 * @property {boolean} gone deleted on both
 * @property {?string} thumbnail its picture's path
 * @property {boolean} thumbnailUnsent
 * @property {?string} thumbnailKey the server's key for that picture
 * @property {?string} serverThumbnailKey the newest key heard of
 * @property {boolean} waiting read only: something of it hasn't reached the server
 * @property {boolean} lackingFiles read only: it should be whole on the device, and isn't
 * @property {boolean} staleThumbnail read only: the server has a newer picture, or the scene is gone and its picture isn't
 *
 * @typedef {{id: string, collection: string, before?: object, after?: object}} Change without `after`, a removal
 *
 * The device's scenes. Each method also exists on a transaction's `tx`.
 * @typedef {object} SceneStore
 * @property {<T>(work: (tx: SceneStore) => Promise<T>) => Promise<T>} transaction
 * @property {(listener: (ids: string[]) => void) => () => void} subscribe hears which rows changed, after the commit
 * @property {(id: string) => Promise<SceneRow | undefined>} get
 * @property {(filter: 'waiting' | 'outOfStep' | 'lackingFiles' | 'thumbnailDue' | 'downloaded' | 'everSynced') => Promise<SceneRow[]>} where
 * @property {(rows: object[]) => Promise<void>} put adds or updates rows that all name the same fields
 * @property {(id: string, patch: object) => Promise<void>} update
 * @property {(sceneId: string) => Promise<object[]>} entries the present records; `syncedEntries` gives the base
 * @property {(ids: string[]) => Promise<{id: string, bytes: number, assetIds: string[]}[]>} measure
 * @property {(sceneId: string) => Promise<Change[]>} unsentChanges what turns the base into the present
 * @property {(sceneId: string, changes: Change[]) => Promise<void>} writeEdits stores present values and raises their revisions
 * @property {(sceneId: string, changes: Change[]) => Promise<void>} writeSynced stores the server's values in place of all others
 * @property {(sceneId: string) => Promise<boolean>} dropEmptyEdits forgets edits that came back to the base; true if any remain
 * @property {(sceneId: string) => Promise<void>} freeze copies the unsent values, for `frozenChanges`; `thaw` drops the copies
 * @property {(sceneId: string) => Promise<void>} confirmFrozen makes them the base, and clears only the revisions that they carried
 */
export {};
