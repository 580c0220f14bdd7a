import {noLongerAvailable} from 'core/discovery/availability';
import {AppError} from 'core/errors';
import {createAssetFetcher} from '../adapters/assetFetcher';
import {findPoster} from './poster';

const {path, downloads} = JSON.parse(document.body.dataset.publication);
const poster = findPoster();
const fetcher = createAssetFetcher((assetId) => `${path}/assets/${assetId}`);

// About what the scripts and the snapshot weigh, so that the bar also moves for a scene without assets.
const SCRIPT_BYTES = 500000;
const SNAPSHOT_BYTES = 100000;
const totalBytes = downloads.reduce((sum, {bytes}) => sum + bytes, SCRIPT_BYTES + SNAPSHOT_BYTES);
let loadedBytes = 0;

function onBytes(bytes) {
    loadedBytes += bytes;
    poster.showProgress(Math.min(1, loadedBytes / totalBytes));
}

async function fetchSnapshot() {
    const response = await fetch(`${path}/snapshot`);
    if (!response.ok) {
        throw response.status === 404 ? noLongerAvailable() : new Error(`The snapshot's status is ${response.status}`);
    }
    return response.json();
}

/** This file is small, so the scene's files are on their way before three and React have arrived. */
async function run() {
    const assetIds = downloads.map(({id}) => id);
    fetcher.prefetch(assetIds, {onBytes});
    const [snapshot, {createPlayer}] = await Promise.all([
        fetchSnapshot().finally(() => onBytes(SNAPSHOT_BYTES)),
        import('./createPlayer').finally(() => onBytes(SCRIPT_BYTES)),
    ]);
    const play = createPlayer({snapshot, fetcher});
    for (;;) {
        await play(poster.scene, {onReady: poster.hide});
        await poster.ask('Play');
        poster.showProgress(1);
    }
}

run().catch(async (error) => {
    console.warn(error);
    await poster.ask('Try again', error instanceof AppError ? error.message : 'The scene didn’t load. Check your connection.');
    window.location.reload();
});
