import {readdirSync} from 'node:fs';

/** Everything under a folder. It starts again when a running server removes a subfolder in mid-listing. */
export function listFolder(folder) {
    try {
        return readdirSync(folder, {recursive: true, withFileTypes: true});
    } catch (error) {
        if (error.code === 'ENOENT' && error.path !== folder) {
            return listFolder(folder);
        }
        throw error;
    }
}
