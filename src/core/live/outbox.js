import {assetsNamedBy} from './wire.js';

const UPLOAD_RETRY_MS = 2000;
// What was held through a long drop would count as a flood if it all went at once.
const BURST = {changes: 30, everyMs: 100};

/** Sends a replica's changes in order, each after the files that it names. */
export function createOutbox({replica, link, assets, onRefusal}) {
    let sentUpTo = 0;
    let uploadedFor;
    let isUploading = false;
    let retry;

    async function upload(change, assetIds) {
        isUploading = true;
        const error = await assets.uploadPending(assetIds).then(
            () => null,
            (cause) => cause,
        );
        isUploading = false;
        if (!error) {
            uploadedFor = change;
        } else if (error.code === 'offline' || error.status >= 500) {
            retry = link.isLive() && setTimeout(send, UPLOAD_RETRY_MS);
            return;
        } else {
            onRefusal(change.id, error);
        }
        send();
    }

    function send() {
        clearTimeout(retry);
        const unsent = link.isLive() && !isUploading ? replica.pending().filter(({id}) => id > sentUpTo) : [];
        for (const change of unsent.slice(0, BURST.changes)) {
            const assetIds = assetsNamedBy(change.edits);
            if (assetIds.length > 0 && change !== uploadedFor) {
                upload(change, assetIds);
                return;
            }
            link.send({type: 'change', ...change});
            sentUpTo = change.id;
        }
        retry = unsent.length > BURST.changes && setTimeout(send, BURST.everyMs);
    }

    return {
        send,
        /** For a new socket: the last one may have lost what it was given. */
        sendAgain() {
            sentUpTo = 0;
            send();
        },
    };
}
