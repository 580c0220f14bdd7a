import {createStore} from 'zustand';
import {isCancelled, stopIfCancelled} from 'core/cancel';
import {AppError, messageOf} from 'core/errors';
import {LIMITS} from 'core/limits';
import {unsupported} from 'core/media/refusals';
import {checkSceneRoom, gaugeScene} from 'core/media/sceneLoad';
import {formatSize} from 'core/media/sizes';
import {countOf} from 'core/numbers';
import {nameOf} from 'core/scene';
import {createQueue} from 'core/sync/queue';
import {loadOf, sceneBytes} from './measureScene';
import {loadNewAsset, placeAsset, resizeModels} from './placeAsset';

const IDLE = {total: 0, done: 0, name: '', fraction: 0};

/** A long name loses its middle, since files often differ only at the end. */
function shortened(name) {
    const letters = Array.from(name ?? '');
    return letters.length > 30 ? [...letters.slice(0, 17), '…', ...letters.slice(-10)].join('') : letters.join('');
}

/**
 * Brings files into an editor's scene, one after another. Its store has the progress, and `reports` of what was
 * refused or changed on the way: `{key, tone, message, detail, action?}`.
 */
export function createImporter({editor, assets}) {
    const store = createStore(() => ({...IDLE, reports: []}));
    const inTurn = createQueue();
    let controller = new AbortController();

    const dismiss = (key) => store.setState(({reports}) => ({reports: reports.filter((report) => report.key !== key)}));

    function tell({key = editor.newId(), ...report}) {
        dismiss(key);
        store.setState(({reports}) => ({reports: [...reports, {key, ...report}]}));
    }

    // Files that are refused for one reason make one report.
    function tellOfRefusal(picked, error) {
        const key = `${messageOf(error)} ${error.reason}`;
        const names = [...(store.getState().reports.find((report) => report.key === key)?.names ?? []), picked.name];
        const subject = shortened(names[0]) + (names.length > 1 ? ` and ${names.length - 1} more` : '');
        tell({key, names, tone: 'danger', message: messageOf(error), detail: [subject, error.reason].filter(Boolean).join(': ')});
    }

    function tellOfChanges({id, scale}, {info}, size) {
        const name = shortened(nameOf(editor.scene.get(id)));
        if (info.missingTextures?.length > 0) {
            const detail = `The file names ${shortened(info.missingTextures[0])} but doesn't contain it. Export the model with its textures embedded.`;
            tell({tone: 'warning', message: `${name} came without ${countOf(info.missingTextures.length, 'texture')}`, detail});
        }
        if (info.kind === 'model' && scale !== 1 && store.getState().total === 1) {
            const action = {label: 'Real size', onPress: () => editor.scene.stored(id) && resizeModels(editor, [id], () => 1)};
            tell({tone: 'info', message: `Resized from ${formatSize([Math.max(...size)])}`, action});
        }
    }

    async function checkRoomFor({id, bytes}) {
        checkSceneRoom(await sceneBytes(editor.scene, assets, id), bytes);
    }

    // On a phone the meter is out of sight while importing.
    async function warnIfHeavy() {
        const {warning} = gaugeScene(loadOf(editor, await sceneBytes(editor.scene, assets)));
        if (warning) {
            tell({key: 'heavy', tone: 'warning', message: 'This scene is getting heavy', detail: warning});
        }
    }

    async function addObject(picked, options) {
        if (editor.scene.count('objects') >= LIMITS.sceneObjects) {
            throw new AppError('limit', `Limit reached: a scene holds ${LIMITS.sceneObjects} objects`);
        }
        let loaded;
        try {
            const verify = async (asset) => (loaded = await loadNewAsset(editor.stage, asset));
            const asset = await assets.importFile(picked, {...options, accept: checkRoomFor, verify});
            const placed = placeAsset(editor, asset, loaded.size);
            if (placed.id) {
                tellOfChanges(placed, asset, loaded.size);
            }
            return placed.id;
        } finally {
            loaded?.release();
        }
    }

    function takePicture(picked, options) {
        const accept = (asset) =>
            ['image', 'gif'].includes(asset.kind) ? checkRoomFor(asset) : Promise.reject(unsupported('Choose a PNG, JPG, GIF or WebP picture.'));
        return assets.importFile(picked, {...options, accept});
    }

    function enqueue(picked, take) {
        const {signal} = controller;
        store.setState(({total}) => (total === 0 ? {total: 1, reports: []} : {total: total + 1}));
        return inTurn(async () => {
            try {
                stopIfCancelled(signal);
                store.setState({name: picked.name, fraction: 0});
                return await take(picked, {signal, sourceUrl: picked.sourceUrl, onProgress: (fraction) => signal.aborted || store.setState({fraction})});
            } catch (error) {
                if (!isCancelled(error)) {
                    tellOfRefusal(picked, error);
                }
                return null;
            } finally {
                if (!signal.aborted) {
                    store.setState(({done, total}) => (done + 1 < total ? {done: done + 1, fraction: 0} : IDLE));
                }
            }
        });
    }

    return {
        store,
        dismiss,

        /** Adds an object for each PickedFile, which may have a `sourceUrl`. Resolves with the ids of those that were added. */
        async add(files) {
            const ids = (await Promise.all(files.map((picked) => enqueue(picked, addObject)))).filter(Boolean);
            if (ids.length > 0) {
                editor.stage.whenReady().then(() => editor.reveal(ids));
                await warnIfHeavy();
            }
            return ids;
        },

        /** Imports a picture without adding an object for it. Resolves with its asset, or null. */
        importPicture: (picked) => enqueue(picked, takePicture),

        cancel() {
            controller.abort();
            controller = new AbortController();
            store.setState(IDLE);
        },
    };
}
