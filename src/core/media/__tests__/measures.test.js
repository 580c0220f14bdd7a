import fc from 'fast-check';
import {idField} from '../../fields.js';
import {MB} from '../../limits.js';
import {assetIdOf} from '../assetId.js';
import {createFrameClock, layOutSheet} from '../frames.js';
import {checkSceneRoom, gaugeScene} from '../sceneLoad.js';
import {arrivalScale, formatSize, planeSize} from '../sizes.js';

test("an asset's id is a uuid made from its hash", () => {
    const id = assetIdOf('0123456789abcdef'.repeat(4));
    expect(idField.parse(id)).toBe('01234567-89ab-8def-8123-456789abcdef');
});

test('every animation fits one sheet, and is never enlarged', () => {
    const side = fc.integer({min: 1, max: 5000});
    const property = fc.property(side, side, fc.integer({min: 2, max: 2000}), (width, height, frames) => {
        const {columns, rows, frameWidth, frameHeight} = layOutSheet({width, height, frames});
        return columns * rows >= frames && columns * frameWidth <= 4096 && rows * frameHeight <= 2048 && frameWidth <= width && frameHeight <= height;
    });
    fc.assert(property, {seed: 7, numRuns: 300});
    expect(layOutSheet({width: 320, height: 240, frames: 31})).toMatchObject({frameWidth: 320, frameHeight: 240});
});

test('frames are timed as a browser times them', () => {
    const clock = createFrameClock({delays: [0, 10, 20, 500], plays: 0});
    expect([0, 99, 100, 199, 200, 219, 220, 719, 720].map((time) => clock(time).frame)).toEqual([0, 0, 1, 1, 2, 2, 3, 3, 0]);
});

test('an animation that plays twice rests on its last frame', () => {
    const clock = createFrameClock({delays: [50, 50], plays: 2});
    expect([100, 200, 9000].map(clock)).toEqual([
        {frame: 0, isOver: false},
        {frame: 1, isOver: true},
        {frame: 1, isOver: true},
    ]);
});

test('a model keeps its real size only if that suits a room', () => {
    expect(arrivalScale([0.83, 0.69, 0.57])).toBe(1);
    expect(arrivalScale([0.15, 0.06, 0.16])).toBe(1);
    expect(arrivalScale([545, 434, 552]) * 552).toBeCloseTo(2);
    expect(arrivalScale([0.001, 0.004, 0]) * 0.004).toBeCloseTo(0.5);
});

test("a plane has one frame's proportions", () => {
    expect(planeSize({width: 300, height: 600})).toEqual([0.5, 1]);
    expect(planeSize({width: 1280, height: 1920, animation: {columns: 4, rows: 8}})).toEqual([1, 0.75]);
});

test('sizes read in the unit that suits them', () => {
    expect(
        [
            [2.792, 2.583, 4.869],
            [0.15, 0.058, 0.161],
            [545.1, 434.3, 552],
        ].map(formatSize),
    ).toEqual(['2.8 × 2.6 × 4.9 m', '15 × 6 × 16 cm', '545 × 434 × 552 m']);
});

test('a scene holds exactly 500 MB of files', () => {
    expect(() => checkSceneRoom(400 * MB, 100 * MB)).not.toThrow();
    expect(() => checkSceneRoom(400 * MB, 100 * MB + 1)).toThrow('Limit reached: a scene holds 500 MB of files');
});

test('the meter warns before a phone would struggle', () => {
    const light = {objects: 30, bytes: 50 * MB, triangles: 200000, textureBytes: 100 * MB};
    expect(gaugeScene(light).warning).toBeUndefined();
    expect(gaugeScene({...light, triangles: 800000})).toMatchObject({warning: expect.stringContaining('triangles'), gauges: {triangles: {share: 0.8}}});
    expect(gaugeScene({...light, textureBytes: 500 * MB}).warning).toContain('memory');
});
