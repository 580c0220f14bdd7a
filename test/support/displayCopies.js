import {listFolder} from './listFolder.js';
import {waitFor} from './waitFor.js';

/** The answer to a request for a display copy, once it is no longer 202. */
export const displayOf = (user, id, query) =>
    waitFor(async () => {
        const answer = await user.get(`/assets/${id}/display`, {query});
        return answer.status !== 202 && answer;
    });

/** Uploads a file, and resolves with its asset, its display copy and that copy's info. */
export async function prepare(user, bytes) {
    const asset = await user.must.upload(bytes);
    const {body: copy} = await displayOf(user, asset.id);
    return {asset, copy, info: await user.must.get(`/assets/${asset.id}/display`, {query: {part: 'info'}})};
}

/** An account's stored files, and any upload that is lying about. */
export const filesOf = (server, user) =>
    listFolder(server.mediaDir)
        .filter((entry) => entry.isFile() && (entry.parentPath.includes(`assets/${user.id}`) || entry.parentPath.endsWith('incoming')))
        .map((entry) => entry.name);
