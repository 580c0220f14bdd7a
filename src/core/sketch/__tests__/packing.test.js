import fc from 'fast-check';
import {numberedId} from '../../../../test/support/ids.js';
import {AppError} from '../../errors.js';
import {checkRecord} from '../../scene/index.js';
import {newStroke, pathOf, strokePointCount} from '../index.js';
import {packPath, unpackPath} from '../packing.js';

const fields = {id: numberedId(2), objectId: numberedId(1), brush: 'tube', color: '#F6B234', size: 0.02};
const within = (min, max) => fc.double({min, max, noNaN: true});
const triple = (reach) => fc.tuple(within(-reach, reach), within(-reach, reach), within(-reach, reach));
const worstError = (a, b) => Math.max(...a.map((value, index) => Math.abs(value - b[index])));
const line = (count) => Array.from({length: count}, (_, index) => [index / 100, 1, 0]);
const check = (stroke) => () => checkRecord('strokes', stroke);

test('any path comes back within 0.1 mm, and packs to the same text again', () => {
    const samples = fc.constantFrom(0.01, 3, 10000).chain((reach) => fc.array(fc.tuple(triple(reach), within(0, 1), triple(1)), {minLength: 1, maxLength: 80}));
    const property = fc.property(samples, (list) => {
        const path = {positions: list.flatMap(([at]) => at), widths: list.map(([, width]) => width), normals: list.flatMap(([, , normal]) => normal)};
        const stroke = newStroke({...fields, path});
        const back = unpackPath(stroke.packed);
        expect(worstError(path.positions, back.positions)).toBeLessThan(0.0000501);
        expect(worstError(path.widths, back.widths)).toBeLessThan(0.00501);
        expect(worstError(path.normals, back.normals)).toBeLessThan(0.00501);
        expect(packPath(back)).toBe(stroke.packed);
        expect(strokePointCount(stroke)).toBe(list.length);
        expect(check(stroke)).not.toThrow();
    });
    fc.assert(property, {seed: 5, numRuns: 300});
});

test('the plain form reads like the packed one', () => {
    const plain = {...fields, points: line(20)};
    expect(check(plain)).not.toThrow();
    expect(pathOf(plain)).toEqual(pathOf(newStroke(plain)));
});

test('a stroke holds 5,000 points in either form, and no more', () => {
    for (const form of [(stroke) => stroke, newStroke]) {
        expect(check(form({...fields, points: line(5000)}))).not.toThrow();
        expect(check(form({...fields, points: line(5001)}))).toThrow('from 1 to 5,000 points');
    }
});

test('a stroke has exactly one form', () => {
    expect(check(fields)).toThrow('either points or packed');
    expect(check({...newStroke({...fields, points: line(2)}), points: line(2)})).toThrow('either points or packed');
});

test('damaged packing is refused, and reads as an empty path', () => {
    const {packed} = newStroke({...fields, points: line(50)});
    for (const damaged of ['', 'A', packed.slice(0, -8), `Ag${packed.slice(2)}`]) {
        expect(check({...fields, packed: damaged})).toThrow('can’t be read');
        expect(pathOf({packed: damaged}).widths).toEqual([]);
    }
    expect(check(newStroke({...fields, points: [[10001, 0, 0]]}))).toThrow('out of range');
});

test('random bytes are a valid stroke or a clear refusal', () => {
    const property = fc.property(fc.uint8Array({maxLength: 40}), (bytes) => {
        const stroke = {...fields, packed: Buffer.from([1, 0, 3, ...bytes]).toString('base64')};
        try {
            checkRecord('strokes', stroke);
            return pathOf(stroke).positions.every(Number.isFinite);
        } catch (error) {
            return error instanceof AppError;
        }
    });
    expect(fc.check(property, {seed: 5, numRuns: 500}).failed).toBe(false);
});
