import {BoxGeometry, CircleGeometry, ConeGeometry, CylinderGeometry, Group, Mesh, MeshBasicMaterial, PlaneGeometry, TorusGeometry, Vector3} from 'three';

// Lengths here are in points on screen.
export const ARM = 85;
export const RING = 70;
export const AXES = [new Vector3(1, 0, 0), new Vector3(0, 1, 0), new Vector3(0, 0, 1)];

// The bright ones would fade into a light backdrop.
const AXIS_COLORS = {dark: ['#FF6B5E', '#7EDB6E', '#5AAEFF'], light: ['#E5402F', '#2F9A21', '#1E7FE6']};

// X, Y and Z as pen strokes of "x1 y1 x2 y2".
const LETTERS = ['-4 -5 4 5,-4 5 4 -5', '-4 5 0 0,4 5 0 0,0 0 0 -5', '-4 5 4 5,4 5 -4 -5,-4 -5 4 -5'];

function paint(geometry, color = '#FFFFFF', renderOrder = 1000) {
    const material = new MeshBasicMaterial({color, transparent: true, depthTest: false, depthWrite: false, toneMapped: false});
    return Object.assign(new Mesh(geometry, material), {renderOrder, frustumCulled: false});
}

const shaft = () => new CylinderGeometry(1.7, 1.7, ARM - 12, 8).translate(0, (ARM - 12) / 2, 0);

const GEOMETRIES = {
    move: () => [shaft(), new ConeGeometry(8, 21, 20).translate(0, ARM - 10, 0)],
    scale: () => [shaft(), new BoxGeometry(13, 13, 13).translate(0, ARM - 8, 0)],
    rotate: () => [new TorusGeometry(RING, 1.9, 6, 72).rotateX(Math.PI / 2)],
};

/** The arrow, ring or stub of one axis. */
export function axisHandle(kind, axis) {
    const group = new Group().add(...GEOMETRIES[kind]().map((geometry) => paint(geometry)));
    group.quaternion.setFromUnitVectors(AXES[1], AXES[axis]);
    return group;
}

export function axisLetter(axis) {
    const strokes = LETTERS[axis].split(',').map((stroke) => {
        const [x1, y1, x2, y2] = stroke.split(' ').map(Number);
        return new PlaneGeometry(Math.hypot(x2 - x1, y2 - y1) + 1, 1.8).rotateZ(Math.atan2(y2 - y1, x2 - x1)).translate((x1 + x2) / 2, (y1 + y2) / 2, 0);
    });
    return new Group().add(...strokes.map((geometry) => paint(geometry)));
}

export const tintAxis = (object3d, axis, {dark}) => object3d.traverse(({material}) => material?.color.set(AXIS_COLORS[dark ? 'dark' : 'light'][axis]));

export const middleKnob = () => new Group().add(paint(new CircleGeometry(10, 28), '#1B2226', 1001), paint(new CircleGeometry(8, 28), '#FFFFFF', 1002));
