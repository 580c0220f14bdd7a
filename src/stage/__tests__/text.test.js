import sharp from 'sharp';
import {Box3, Triangle, Vector3} from 'three';
import {FONT_LABELS, missingCharacters} from 'core/text/fonts';
import {flatText, textGeometry} from 'core/text/geometry';
import {layOutLine} from 'core/text/layout';
import {loadFonts} from '../text/loadFonts';
import {nodeFonts} from '../../../test/support/nodeFonts.js';

const SPECIMEN = 'ABDOQR&@%48abegkß Åçéñøőłế ΓΘΦβθσώ ЖФЮЯбёй';

async function ink(paths, width) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${Math.ceil(width) * 40}" height="80" viewBox="0 -1.4 ${Math.ceil(width)} 2">${paths}</svg>`;
    return sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
}

test.each(Object.keys(FONT_LABELS))('%s draws accented Latin, Greek and Cyrillic as their outlines say', async (font) => {
    const fonts = await loadFonts(nodeFonts, {font, content: SPECIMEN});
    expect(missingCharacters(fonts, SPECIMEN)).toEqual([]);

    const {positions, width} = flatText(fonts, SPECIMEN);
    const corners = Array.from({length: positions.length / 3}, (_, index) => `${index % 3 ? 'L' : 'M'}${positions[3 * index]} ${-positions[3 * index + 1]}`);
    const outlines = layOutLine(fonts, Array.from(SPECIMEN)).glyphs.map(({glyph, x}) => {
        const commands = glyph
            .getPath(x, 0, 1)
            .commands.map((command) => command.type + ['x1', 'y1', 'x2', 'y2', 'x', 'y'].map((key) => command[key]).join(' '));
        return `<path d="${commands.join('')}"/>`;
    });
    const [drawn, wanted] = await Promise.all([ink(`<path d="${corners.join('')}"/>`, width), ink(outlines.join(''), width)]);
    expect(wanted.filter((level) => level > 128).length).toBeGreaterThan(5000);
    expect(drawn.filter((level, index) => Math.abs(level - wanted[index]) > 200).length).toBeLessThan(5);
});

test('a character that no font has is named, and keeps its place', async () => {
    const content = 'e\u0301 月 🌙\uFE0F';
    const fonts = await loadFonts(nodeFonts, {font: 'a headset’s font', content});
    expect(missingCharacters(fonts, content)).toEqual(['月', '🌙']);
    expect(flatText(fonts, '月').positions.length).toBeGreaterThan(0);
});

test.each(Object.keys(FONT_LABELS))('solid letters in %s are closed, face outwards and know their box', async (font) => {
    const fonts = await loadFonts(nodeFonts, {font});
    const geometry = textGeometry(fonts, {content: 'Bag & 8', size: 1, depth: 0.2, align: 'left'});
    const trianglesOf = (numbers) =>
        Array.from({length: numbers.length / 9}, (_, face) => new Triangle(...[0, 3, 6].map((at) => new Vector3().fromArray(numbers, 9 * face + at))));
    const {position, normal} = geometry.toNonIndexed().attributes;
    const [faces, shadings] = [trianglesOf(position.array), trianglesOf(normal.array)];
    const area = trianglesOf(flatText(fonts, 'Bag & 8').positions).reduce((sum, face) => sum + face.getArea(), 0);
    expect(faces.reduce((volume, {a, b, c}) => volume + a.dot(b.clone().cross(c)) / 6, 0)).toBeCloseTo(0.2 * area, 5);
    expect(faces.filter((face, at) => face.getArea() > 1e-7 && face.getNormal(new Vector3()).dot(shadings[at].a) < 0.9)).toEqual([]);
    expect(new Box3().setFromBufferAttribute(position).max.distanceTo(geometry.boundingBox.max)).toBeCloseTo(0, 5);
});

test('lines are stacked, aligned and extruded around the origin', async () => {
    const fonts = await loadFonts(nodeFonts);
    const firstLineEdge = (align) => {
        const geometry = textGeometry(fonts, {content: 'I\nHHHH', size: 0.5, depth: 0.1, align});
        geometry.computeBoundingBox();
        const {min, max} = geometry.boundingBox;
        expect([min.x + max.x, min.y + max.y, min.z, max.z]).toEqual([0, 0, -0.05, 0.05].map((value) => expect.closeTo(value, 1.5)));
        return geometry.attributes.position.getX(0);
    };
    expect(['left', 'center', 'right'].map((align) => Math.round(firstLineEdge(align)) + 0)).toEqual([-1, 0, 1]);
});
