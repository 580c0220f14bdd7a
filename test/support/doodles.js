import {Vector3} from 'three';
import {newObject, orderAfter} from '../../src/core/scene/index.js';
import {BRUSHES, newStroke} from '../../src/core/sketch/index.js';

/** A hand's wandering, slightly shaky curve: points about 1 cm apart, each with its own pressure. */
export function doodle(random, count) {
    const within = (reach) => new Vector3(random.between(-reach, reach), random.between(-reach, reach), random.between(-reach, reach));
    const at = within(1).setY(random.between(0.2, 2));
    const heading = within(1).normalize();
    const bend = new Vector3();
    const phase = random.between(0, 6);
    const points = Array.from({length: count}, () => {
        heading.add(bend.multiplyScalar(0.8).add(within(0.12))).normalize();
        return at.addScaledVector(heading, random.between(0.008, 0.012)).toArray();
    });
    return {points, widths: points.map((_, index) => 0.7 + 0.3 * Math.sin(phase + index / 9))};
}

/** The entries of one sketch of doodles in all brushes, and the doodles themselves. */
export function doodledSketch(random, {strokes, points}) {
    const objectId = random.uuid();
    const doodles = Array.from({length: strokes}, () => doodle(random, points));
    let order;
    const records = doodles.map((drawn) => {
        const {name: brush, thickness} = random.pick(BRUSHES);
        const style = {brush, color: random.pick(['#F7A1BC', '#B07D5B', '#5FB883', '#4F9BE3']), size: random.int(8, 60) / 1000};
        order = orderAfter(order);
        return newStroke({id: random.uuid(), objectId, order, ...style, ...drawn, normal: thickness && [0.6, 0, 0.8]});
    });
    const sketch = {collection: 'objects', record: newObject({id: objectId, kind: 'sketch'})};
    return {objectId, doodles, entries: [sketch, ...records.map((record) => ({collection: 'strokes', record}))]};
}
