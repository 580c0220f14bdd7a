import {Quaternion, Vector3} from 'three';
import {createRandom} from '../../../../test/support/random.js';
import {axis, createGuess} from '../collision/axis.js';
import {convexTest} from '../collision/convexTest.js';
import {createFrame, setAxes} from '../collision/frames.js';
import {gapAlong} from '../collision/nearest.js';
import {sweep} from '../collision/sweep.js';
import {FITTED_SHAPES, ROUND_HULLS} from '../shapes/fittedShapes.js';
import {createHullMaker} from '../shapes/hullShape.js';
import {solidOf} from '../shapes/solidOf.js';

test('any two solids slide together until they just touch, and no direction parts them more than the one found', () => {
    const random = createRandom(1);
    const anyWay = () => new Vector3(random() - 0.5, random() - 0.5, random() - 0.5);
    const hull = (size) => createHullMaker(Array.from({length: 12}, anyWay))(size).shape;
    const makers = [FITTED_SHAPES.box, FITTED_SHAPES.sphere, hull, ...Object.values(ROUND_HULLS)];
    const anySolid = () => solidOf(random.pick(makers)(new Vector3(...[0, 0, 0].map(() => random.pick([0.004, 0.3, 0.3, 4]))), {hole: 0.6}));
    for (let trial = 0; trial < 150; trial++) {
        const [a, b, from] = [anySolid(), anySolid(), anyWay().setLength(8)];
        const frame = {...createFrame(), px: from.x, py: from.y, pz: from.z};
        setAxes(frame, trial % 4 ? new Quaternion(...anyWay(), random() - 0.5).normalize() : new Quaternion());
        sweep(convexTest, a, b, frame, from.negate(), 0.005, createGuess());
        const gaps = Array.from({length: 100}, () => {
            const way = new Vector3(axis.nx, axis.ny, axis.nz).addScaledVector(anyWay(), 10 ** random.between(-3, 1)).normalize();
            return gapAlong(a, b, frame, ...way) - a.padding - b.padding;
        });
        expect(Math.abs(axis.gap)).toBeLessThan(0.001);
        expect(Math.max(...gaps)).toBeLessThan(axis.gap + 0.0003);
    }
});
