import {randomUUID} from 'node:crypto';

export const ASSETS = 'assets';

// The files in an asset's folder.
export const ORIGINAL = 'original';
export const DISPLAY_COPY = 'display';
export const POSTER = 'poster';

export const ownerFolder = (ownerId) => `${ASSETS}/${ownerId}`;

export const fileOf = ({storageKey}, name) => `${storageKey}/${name}`;

/** Makes a folder for an asset. Its key is random, so a sweep that removes an asset can never take the files of the same asset uploaded again. */
export async function newFolder(media, ownerId) {
    const storageKey = `${ownerFolder(ownerId)}/${randomUUID()}`;
    await media.makeFolder(storageKey);
    return {storageKey};
}
