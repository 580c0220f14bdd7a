import {assetsNamedBy} from './wire.js';

const UPLOAD_RETRY_MS = 2000;

/** Sends a replica's changes in order, each after the files that it names. */
export function createOutbox({replica, link, assets, onRefusal}) {
    let sentUpTo = 0;
    let uploadedFor = 0;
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
            uploadedFor = change.id;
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
        for (const change of link.isLive() && !isUploading ? replica.pending().filter(({id}) => id > sentUpTo) : []) {
            const assetIds = assetsNamedBy(change.edits);
            if (assetIds.length > 0 && change.id > uploadedFor) {
                upload(change, assetIds);
                return;
            }
            link.send({type: 'change', ...change});
            sentUpTo = change.id;
        }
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
