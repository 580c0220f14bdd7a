import {Quaternion, Vector3} from 'three';
import {createStore} from 'zustand';
import {addRecord, createUndoHistory, freeName, nameOf, newObject, nextOrder, tidy} from 'core/scene';
import {captureStage} from 'stage/capture';
import {freeFloorSpot} from 'stage/placement';

/**
 * What every tool works with: the open scene, its stage, the selection, and which panel or mode is showing.
 * `host` adds `sceneId`, `save()` and `navigate(route, params)`, and `onRefusal(error)` shows why a change wasn't made.
 */
export function createEditor({scene, stage, ports, onRefusal, ...host}) {
    const store = createStore(() => ({selection: [], panel: null, mode: null, handle: 'move', snap: false}));
    const history = createUndoHistory(scene);

    function attempt(action) {
        try {
            action();
            return true;
        } catch (error) {
            onRefusal(error);
            return false;
        }
    }

    const stopPruning = scene.subscribe(({changes}) => {
        const {selection} = store.getState();
        if (changes.some(({id, after}) => !after && selection.includes(id))) {
            editor.select(selection.filter(scene.stored));
        }
    });

    const editor = {
        ...host,
        scene,
        stage,
        store,
        history,
        newId: ports.newId,

        /** Ends any preview and applies edits as one undo step. A refusal is shown, and gives false. */
        change(edits, options) {
            const applied = attempt(() => scene.apply(edits, options));
            scene.preview([]);
            return applied;
        },
        undo: () => attempt(history.undo),
        redo: () => attempt(history.redo),

        select: (selection) => store.setState({selection}),
        /** Adds an object to the selection, or takes it out. */
        toggleSelected: (id) =>
            store.setState(({selection}) => ({selection: selection.includes(id) ? selection.filter((other) => other !== id) : [...selection, id]})),
        openPanel: (key, params) => store.setState({panel: {key, params}}),
        closePanel: () => store.setState({panel: null}),
        enterMode: (key, params) => store.setState({mode: {key, params}, panel: null}),
        leaveMode: () => store.setState({mode: null}),

        /**
         * A pose on free floor in front of the viewer, for something of `size` metres whose origin is `lift` above
         * its base. With `facing` it is turned towards the viewer.
         */
        freePose({size, lift = size[1] / 2, facing = false}) {
            const spot = freeFloorSpot(stage, size);
            const turn = new Quaternion().setFromAxisAngle(new Vector3(0, 1, 0), facing ? stage.view.angles().theta : 0);
            const toCentimetres = (value) => tidy(Math.round(value * 100) / 100);
            return {position: [toCentimetres(spot.x), tidy(spot.y + lift), toCentimetres(spot.z)], rotation: turn.toArray().map(tidy)};
        },

        /**
         * Adds an object, selects it and makes sure that it is in sight. With `size` it is placed by `freePose`.
         * `also` are more edits for the same undo step. Gives its id, or null when it was refused.
         */
        addObject(fields, {also = [], ...placing} = {}) {
            const pose = placing.size && editor.freePose(placing);
            const object = newObject({id: ports.newId(), order: nextOrder(scene, 'objects'), ...fields, ...pose, name: freeName(scene, nameOf(fields))});
            if (!editor.change([addRecord('objects', object), ...also])) {
                return null;
            }
            store.setState({selection: [object.id], handle: 'move'});
            stage.whenReady().then(() => editor.reveal([object.id]));
            return object.id;
        },

        /** Moves the view, if it must, until these objects can be seen along with what is in sight now. With `mostly`, their edges may stay out. */
        reveal(ids, {mostly} = {}) {
            const {width, height} = stage.view.size;
            const area = stage.view.clearArea();
            const inSight = ({x, y, behind}) =>
                !behind &&
                Math.abs(x / width - area.x - area.width / 2) <= area.width / 2 &&
                Math.abs(y / height - area.y - area.height / 2) <= area.height / 2;
            const corners = stage.corners(ids);
            const middle = stage.boundsOf(ids).getCenter(new Vector3());
            if (!corners.every((corner) => inSight(stage.project(corner.clone().lerp(middle, mostly ? 0.45 : 0))))) {
                stage.view.frame([...corners, ...stage.corners().filter((corner) => inSight(stage.project(corner)))], {
                    nearest: stage.view.distance(),
                    fill: 0.8,
                });
            }
        },

        /** A JPEG of the scene; see captureStage. */
        capture: (options) => captureStage(stage, ports.snapshots, options),

        close() {
            stopPruning();
            history.close();
        },
    };
    return editor;
}
