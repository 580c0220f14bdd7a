import {addRecord, createScene, deleteObjects, entriesFromWire, setField} from '../../../src/core/scene/index.js';
import {byId, changesBetween} from '../../../src/core/sync/changes.js';
import {describeChanges} from '../../../src/core/sync/describe.js';
import {describeMerge} from '../../../src/core/sync/describeMerge.js';
import {mergeScenes} from '../../../src/core/sync/merge.js';
import {changesToWire} from '../../../src/core/sync/wire.js';
import {createRandom} from '../../support/random.js';
import {sketch, stroke} from '../../support/sceneParts.js';

/** Twenty merges of sides that clash, delete what the other edits and attach objects in loops. */
export function run() {
    const random = createRandom(11);
    const numbers = [1, 2, 3, 4, 5, 6, 7, 8];
    const start = createScene(entriesFromWire({title: 'Île 🌙', objects: numbers.map((n) => sketch(n)), strokes: numbers.map((n) => stroke(10 + n, n))}));

    function diverged() {
        const scene = start.fork();
        for (let step = 0; step < 10 && scene.count('objects') > 0; step++) {
            const [{id}, parent] = [0, 1].map(() => random.pick(scene.all('objects')));
            scene.apply(
                random.pick([
                    [setField(id, 'position', [random.int(-5, 5), 0, 0])],
                    [setField(id, `physics.${random.pick(['friction', 'bounciness'])}`, random())],
                    [addRecord('strokes', stroke(0, 0, {id: random.uuid(), objectId: id}))],
                    parent.id === id || parent.parentId ? [] : [setField(id, 'parentId', parent.id)],
                    deleteObjects(scene, [id]),
                ]),
            );
        }
        return byId(scene.entries());
    }

    return Array.from({length: 20}, () => {
        const other = diverged();
        const merge = mergeScenes(byId(start.entries()), diverged(), other);
        const changes = changesBetween(other, merge.entries);
        return {save: changesToWire(changes), decided: describeMerge(merge), lines: describeChanges(changes, start.stored)};
    });
}
