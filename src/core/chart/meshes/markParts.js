import {
    BoxGeometry,
    BufferAttribute,
    BufferGeometry,
    CylinderGeometry,
    IcosahedronGeometry,
    Matrix4,
    Quaternion,
    SphereGeometry,
    TorusGeometry,
    Vector3,
} from 'three';
import {RoundedBoxGeometry} from 'three/examples/jsm/geometries/RoundedBoxGeometry.js';

// Past this many, marks are too small for their finer shapes to be seen.
const MOST_DETAILED = 150;
// A bar of zero is a tile, so that it can be told from a missing one.
const THINNEST_BAR = 0.004;
const UP = new Vector3(0, 1, 0);

function matricesOf(items, place) {
    const matrices = new Float32Array(items.length * 16);
    const matrix = new Matrix4();
    items.forEach((item, index) => place(matrix, item).toArray(matrices, index * 16));
    return matrices;
}

const placeDot = (matrix, {x, y, z, size}) => matrix.makeScale(size, size, size).setPosition(x, y, z);

function linkPlacer() {
    const [middle, along, scale, turn] = [new Vector3(), new Vector3(), new Vector3(), new Quaternion()];
    return (matrix, {from, to, size}) => {
        scale.set(size, along.subVectors(to, from).length() + size / 4, size);
        return matrix.compose(middle.lerpVectors(from, to, 0.5), turn.setFromUnitVectors(UP, along.normalize()), scale);
    };
}

const heightOf = ({y}, base) => Math.max(THINNEST_BAR, Math.abs(y - base));

function plainBars(bars, {width, depth, base}) {
    const place = (matrix, bar) => matrix.makeScale(width, heightOf(bar, base), depth).setPosition(bar.x, (bar.y + base) / 2, bar.z);
    return {geometry: new BoxGeometry(), matrices: matricesOf(bars, place)};
}

/** Scaling an instance would stretch its rounded corners too, so each of these is a copy of one box with its ends pulled apart. */
function roundedBars(bars, {width, depth, base}) {
    const {position, normal} = new RoundedBoxGeometry(width, 1, depth, 1, Math.min(width, depth) * 0.08).attributes;
    const box = position.array;
    const [positions, normals] = [new Float32Array(box.length * bars.length), new Float32Array(box.length * bars.length)];
    bars.forEach((bar, index) => {
        const start = index * box.length;
        const pull = (heightOf(bar, base) - 1) / 2;
        normals.set(normal.array, start);
        for (let at = 0; at < box.length; at += 3) {
            positions[start + at] = bar.x + box[at];
            positions[start + at + 1] = (bar.y + base) / 2 + Math.sign(box[at + 1]) * Math.max(THINNEST_BAR / 4, Math.abs(box[at + 1]) + pull);
            positions[start + at + 2] = bar.z + box[at + 2];
        }
    });
    return {geometry: new BufferGeometry().setAttribute('position', new BufferAttribute(positions, 3)).setAttribute('normal', new BufferAttribute(normals, 3))};
}

/** One part for each colour and shape among a layout's marks. */
export function markParts({marks, links, bar}) {
    const detailed = marks.length <= MOST_DETAILED;
    const ofShape = (shape) => marks.filter((mark) => mark.shape === shape);
    const ball = () => (marks.length <= MOST_DETAILED * 8 ? new SphereGeometry(0.5, detailed ? 20 : 8, detailed ? 14 : 6) : new IcosahedronGeometry(0.55));
    const ring = () => new TorusGeometry(0.36, 0.07, detailed ? 8 : 3, detailed ? 28 : 8).rotateX(Math.PI / 2).translate(0, 0.07, 0);
    const kinds = [
        ['Bars', ofShape('bar'), (bars) => (detailed ? roundedBars : plainBars)(bars, bar)],
        ['Dots', ofShape('dot'), (dots) => ({geometry: ball(), matrices: matricesOf(dots, placeDot)})],
        ['Missing values', ofShape('ring'), (rings) => ({geometry: ring(), matrices: matricesOf(rings, placeDot)})],
        ['Lines', links, (pieces) => ({geometry: new CylinderGeometry(0.5, 0.5, 1, detailed ? 12 : 4, 1, true), matrices: matricesOf(pieces, linkPlacer())})],
    ];
    return kinds.flatMap(([name, items, build]) =>
        [...new Set(items.map(({color}) => color))].map((color) => ({
            name,
            color,
            glow: name === 'Bars' ? 0.14 : 0.4,
            ...build(items.filter((item) => item.color === color)),
        })),
    );
}
