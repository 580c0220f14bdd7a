import {BoxGeometry, BufferAttribute, BufferGeometry, Matrix4, RingGeometry, Shape, ShapeGeometry, Vector3} from 'three';
import {RoundedBoxGeometry} from 'three/examples/jsm/geometries/RoundedBoxGeometry.js';
import {mergeGeometries} from 'three/examples/jsm/utils/BufferGeometryUtils.js';
import {flatText} from '../../text/geometry.js';
import {ALIGN_SHARES, CAP_HEIGHT} from '../../text/layout.js';
import {FLOOR} from '../layout/sizes.js';

const CORNER_SEGMENTS = 3;
const RULE = 0.005;
// Each flat thing floats this far over the one behind it, so that they don't flicker.
const LAYER = 0.004;

function roundedOutline(left, bottom, right, top, radius, lowerRadius = radius) {
    const quarter = Math.PI / 2;
    return new Shape()
        .absarc(right - radius, top - radius, radius, 0, quarter)
        .absarc(left + radius, top - radius, radius, quarter, 2 * quarter)
        .absarc(left + lowerRadius, bottom + lowerRadius, lowerRadius, 2 * quarter, 3 * quarter)
        .absarc(right - lowerRadius, bottom + lowerRadius, lowerRadius, 3 * quarter, 4 * quarter);
}

const roundedRectangle = (...sides) => new ShapeGeometry(roundedOutline(...sides), CORNER_SEGMENTS);

function labelShapes(fonts, colors, {text, at: [x, y, z], size, align, ink, lean = 0, backed}) {
    const {positions, width} = flatText(fonts, text);
    const frame = new Matrix4()
        .makeRotationX(-lean)
        .scale(new Vector3(size, size, 1))
        .setPosition(x, y, z);
    const place = (geometry, lift) =>
        geometry.applyMatrix4(new Matrix4().makeTranslation(-width * ALIGN_SHARES[align], -CAP_HEIGHT / 2, lift).premultiply(frame));
    const words = {color: colors[ink], geometry: place(new BufferGeometry().setAttribute('position', new BufferAttribute(positions, 3)), 2 * LAYER)};
    return backed ? [words, {color: colors.board, geometry: place(roundedRectangle(-0.22, -0.22, width + 0.22, CAP_HEIGHT + 0.22, 0.3), LAYER)}] : [words];
}

function swatchShape({at, size, color, ring}, colors) {
    const half = size / 2;
    const geometry = ring ? new RingGeometry(half * 0.65, half, 24) : roundedRectangle(-half, -half, half, half, size / 4);
    return {color: color ?? colors.muted, geometry: geometry.translate(...at).translate(0, 0, LAYER)};
}

function ruleShape({from, to, ink}, colors) {
    const box = new BoxGeometry(...from.map((start, axis) => Math.abs(to[axis] - start) + RULE));
    return {color: colors[ink], geometry: box.translate(...from.map((start, axis) => (start + to[axis]) / 2))};
}

const bareTriangles = ({geometry}) => (geometry.index ? geometry.toNonIndexed() : geometry).deleteAttribute('normal').deleteAttribute('uv');

/** The plate, and then the board with all words and rules as one unlit part for each colour, which no lighting can dim. */
export function frameParts({frame: {left, right, back, front, top}, labels, rules, swatches}, fonts, colors) {
    const rear = back - FLOOR / 2;
    const plate = new RoundedBoxGeometry(right - left + FLOOR, FLOOR, front - rear, 2, FLOOR * 0.4).translate(
        (left + right) / 2,
        FLOOR / 2,
        (front + rear) / 2,
    );
    const outline = (edge) => roundedOutline(left - edge, FLOOR / 2 - edge, right + edge, top + edge, 0.06 + edge, RULE);
    const flats = [
        {color: colors.board, geometry: new ShapeGeometry(outline(0), CORNER_SEGMENTS).translate(0, 0, back)},
        {color: colors.rule, geometry: new ShapeGeometry(Object.assign(outline(RULE * 1.5), {holes: [outline(0)]}), CORNER_SEGMENTS).translate(0, 0, back)},
        ...labels.flatMap((label) => labelShapes(fonts, colors, label)),
        ...rules.map((rule) => ruleShape(rule, colors)),
        ...swatches.map((swatch) => swatchShape(swatch, colors)),
    ];
    const inColor = (color) => ({
        name: 'Board',
        color,
        unlit: true,
        geometry: mergeGeometries(flats.filter((flat) => flat.color === color).map(bareTriangles)),
    });
    return [{name: 'Plate', color: colors.plate, glow: 0.4, geometry: plate}, ...[...new Set(flats.map(({color}) => color))].map(inColor)];
}
