import {SCENE, addRecord, createUndoHistory, deleteObjects, removeRecord, setField} from '../../src/core/scene/index.js';
import {cube, sketch, stroke} from '../support/sceneParts.js';

// What a real user may be told. Any other failure fails the run.
const EXPECTED = ['offline', 'missing', 'conflict', 'changedAgain', 'diskFull', 'not_found', 'storage_full'];

/** A person at one device, who does one thing at a time. */
export function createUser(device, {random, ledger, pictures, count, fail}) {
    let editor = null;
    let busy = null;

    function editsFor(scene, mark) {
        const [object, other] = [0, 1].map(() => random.pick(scene.all('objects')));
        const add = () => [addRecord('objects', sketch(0, {id: random.uuid(), name: mark}))];
        if (!object) {
            return add();
        }
        const draw = () => [addRecord('strokes', stroke(0, 0, {id: random.uuid(), objectId: object.id, brush: mark}))];
        return random.pick([
            add,
            add,
            draw,
            draw,
            () => [setField(object.id, 'name', mark)],
            () => [setField(object.id, random.pick(['notes.left', 'notes.right']), mark)],
            () => [setField(SCENE, 'mood', random.pick([mark, undefined]))],
            () => (object === other || other.parentId ? [] : [setField(object.id, 'parentId', other.id)]),
            () => deleteObjects(scene, [object.id]),
            () => scene.ownedBy(object.id, 'strokes').map(({id}) => removeRecord(id)),
        ])();
    }

    async function closeEditor() {
        const closing = editor?.close();
        editor = null;
        await closing;
    }

    async function openEditor({id}) {
        await closeEditor();
        const opened = await device.library.open(id);
        editor = {id, ...opened, history: createUndoHistory(opened.scene)};
    }

    /** `change(editor, mark, what prepare gave)` applies the edits. */
    async function changeScene(summary, change, prepare) {
        if (!editor || random.chance(0.2)) {
            await openEditor(summary);
        }
        const prepared = await prepare?.();
        const {id, scene, save} = editor;
        const mark = ledger.newMark();
        const before = scene.entries();
        const {edits = []} = change(editor, mark, prepared) ?? {};
        ledger.overwritten(id, before, scene.entries());
        await save();
        count('edits');
        if (JSON.stringify(edits).includes(mark)) {
            ledger.stored(id, mark);
        }
    }

    // What the user sees of a scene, which may be ahead of a full disk.
    const seenOf = async ({id, title}) => [title, editor?.id === id ? editor.scene.entries() : await device.store.entries(id)];

    const actions = {
        look: openEditor,
        closeEditor,
        refresh: () => device.sync.pull(),

        async create() {
            const title = ledger.newMark();
            ledger.stored(await device.library.create({title}), title);
        },

        edit: (summary) => changeScene(summary, ({scene}, mark) => scene.apply(editsFor(scene, mark))),

        undo: (summary) => changeScene(summary, ({history}) => history.undo()),

        importPicture: (summary) =>
            changeScene(
                summary,
                ({scene}, name, {id: assetId}) => scene.apply([addRecord('objects', cube(0, {id: random.uuid(), kind: 'image', name, assetId}))]),
                () => device.assets.importBytes(random.pick(pictures)).finally(() => count('imports')),
            ),

        clearCache: () => device.cache.clear(),

        async rename({id, title}) {
            const mark = ledger.newMark();
            ledger.overwritten(id, title);
            await device.library.rename(id, mark);
            ledger.stored(id, mark);
        },

        async duplicate({id, title}) {
            ledger.stored(await device.library.duplicate(id), title.split(' ')[0]);
        },

        async remove(summary) {
            ledger.overwritten(summary.id, await seenOf(summary));
            await closeEditor();
            await device.library.remove(summary.id);
        },

        async restore({id}) {
            const {items} = await device.history.list(id);
            await device.history.restore(id, {entries: await device.history.read(id, random.pick(items).id)});
            count('restores');
        },

        async undelete() {
            const deleted = random.pick(await device.history.deletedScenes());
            await (deleted && device.history.undelete(deleted.id));
        },

        async resolve() {
            // Of a scene that a restored server lost, a device that never opened it has only the name.
            for (const summary of (await device.library.list()).filter(({downloaded, problem}) => !downloaded && /found/.test(problem))) {
                await actions.remove(summary);
            }
            for (const {id} of (await device.library.list()).filter(({syncState}) => syncState === 'conflict')) {
                const {version, merge, mine, other} = await device.conflicts.read(id);
                const choice = random.pick(merge ? ['keepMine', 'keepOther', 'merge'] : ['keepMine', 'keepOther']);
                await device.conflicts.resolve(id, {choice, version});
                count(choice);
                if ((choice === 'keepOther' ? other : mine).deleted) {
                    await closeEditor();
                }
            }
        },
    };

    return {
        /** Starts an action and doesn't wait for it, since it may be waiting for the network. */
        start(name) {
            const act = async () => {
                const summary = random.pick((await device.library.list()).filter(({deleted}) => !deleted));
                await (summary || actions[name].length === 0 ? actions[name](summary) : actions.refresh());
            };
            busy ??= act()
                .catch((error) => EXPECTED.includes(error.code) || fail(error))
                .finally(() => (busy = null));
        },

        async restart() {
            [editor, busy, device.beforeWrite] = [null, null, null];
            await device.restart();
            device.sync.wake();
        },
    };
}
