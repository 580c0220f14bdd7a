import {isCancelled, stopIfCancelled} from '../../cancel.js';
import {LIMITS} from '../../limits.js';
import {formatBytes} from '../../numbers.js';
import {assetIdOf} from '../assetId.js';
import {inspectAsset} from '../inspect/index.js';
import {ASSET_TYPES, DISPLAY, WHAT_IS_ACCEPTED} from '../limits.js';
import {damaged, tooLarge} from '../refusals.js';
import {fileSource} from '../sources.js';
import {uploadFields} from '../wire.js';
import {POSTER, originalName} from './createAssetStore.js';

// A phone could run out of memory decoding more than this, so such a picture waits for the server.
const PHONE_PIXELS = 52000000;

const REFUSING_STATUSES = [413, 415, 422];

/** The one way in for every file, whether it was picked, downloaded or unpacked. */
export function createImports({store, files, pictures, network, newId, uploads, downloads}) {
    async function prepareOnDevice(id, facts) {
        const original = store.pathOf(id, originalName(facts));
        if (facts.kind === 'model') {
            return facts.isPlain ? {file: originalName(facts), isFinal: facts.suitsPhone} : {};
        }
        if (facts.kind === 'video') {
            // A video that this device can't decode may still play on another.
            await pictures.makePoster(original, store.pathOf(id, POSTER), {side: DISPLAY.posterSide}).catch(() => {});
            return {file: originalName(facts), isFinal: true};
        }
        if (facts.width * facts.height > PHONE_PIXELS) {
            return {};
        }
        const type = facts.type === 'jpg' ? 'jpg' : 'png';
        const file = `still.${type}`;
        const size = await pictures
            .makeStill(original, store.pathOf(id, file), {type, side: DISPLAY.side})
            .catch((error) => Promise.reject(error.code === 'diskFull' ? error : damaged('picture')));
        return {file, info: {...facts, ...size}};
    }

    // Without a connection the import still stands, and sync finishes this later.
    async function prepareOnServer(id, facts, {onProgress, signal}) {
        try {
            await uploads.uploadPending([id], {signal, improve: false, onProgress: (fraction) => onProgress(fraction / 2)});
            await downloads.displayCopy(id, {signal, onProgress: (fraction) => onProgress(0.5 + fraction / 2)});
        } catch (error) {
            if (isCancelled(error) || REFUSING_STATUSES.includes(error.status)) {
                throw error.status === 422 ? damaged(ASSET_TYPES[facts.type].noun) : error;
            }
        }
    }

    // A power cut can empty a file, and what was downloaded as the original of a remix's or a guest's asset is a reduced one.
    async function isHeld(asset, sha256) {
        const path = store.pathOf(asset.id, originalName(asset));
        return (await files.size(path)) === asset.bytes && (await files.sha256(path)) === sha256;
    }

    async function keep(asset, incoming, {sha256, sourceUrl, onProgress, signal}) {
        const {id, type, bytes, info} = asset;
        await files.move(incoming, store.pathOf(id, originalName(asset)));
        const drawn = (await store.get(id))?.file ? {} : {info, ...(await prepareOnDevice(id, info))};
        stopIfCancelled(signal);
        const row = await store.save(id, {type, bytes, sha256, sourceUrl, hasOriginal: true, pending: true, ...drawn});
        // An object may have been waiting for this very file.
        store.announce(id);
        if (!row.file && network.isOnline()) {
            await prepareOnServer(id, info, {onProgress, signal});
        }
    }

    /**
     * @param {import('../../ports/pickers.js').PickedFile} picked
     * @param {{onProgress?, signal?, sourceUrl?: string, accept?: (asset: object) => *, verify?: (asset: object) => *}} [options]
     *     `accept` may refuse the asset before it is kept and `verify` after, by throwing. A refused file leaves nothing behind.
     * @returns {Promise<{id, type, kind, name, bytes, info}>}
     */
    async function importFile(picked, {onProgress, signal, sourceUrl, accept, verify} = {}) {
        if (picked.size > LIMITS.videoBytes) {
            throw tooLarge(`This file is ${formatBytes(picked.size)}. ${WHAT_IS_ACCEPTED}`);
        }
        const between = (from, to) => (fraction) => onProgress?.(from + fraction * (to - from));
        const incoming = `${store.incoming}/${newId()}`;
        let newAssetId;
        try {
            await picked.copyTo(incoming, {onProgress: between(0, 0.4), signal});
            stopIfCancelled(signal);
            onProgress?.(0.4);
            const source = await fileSource(files, incoming);
            const info = await inspectAsset(source);
            const sha256 = await files.sha256(incoming);
            const asset = {id: assetIdOf(sha256), type: info.type, kind: info.kind, name: picked.name, bytes: source.size, info};
            await accept?.(asset);
            stopIfCancelled(signal);
            onProgress?.(0.5);
            const known = await store.get(asset.id);
            newAssetId = known ? undefined : asset.id;
            if (!known?.hasOriginal || !(await isHeld(asset, sha256))) {
                const address = uploadFields.shape.sourceUrl.safeParse(sourceUrl).data;
                await keep(asset, incoming, {sha256, sourceUrl: address, onProgress: between(0.5, 1), signal});
            }
            await verify?.(asset);
            stopIfCancelled(signal);
            onProgress?.(1);
            return asset;
        } catch (error) {
            if (newAssetId) {
                await store.remove(newAssetId);
            }
            throw error;
        } finally {
            await files.remove(incoming);
        }
    }

    return {
        importFile,
        importBytes: (bytes, {name = '', ...options} = {}) => importFile({name, size: bytes.length, copyTo: (path) => files.writeBytes(path, bytes)}, options),
    };
}
