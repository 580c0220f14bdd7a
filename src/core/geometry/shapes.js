import {BoxGeometry, CapsuleGeometry, CylinderGeometry, ExtrudeGeometry, PlaneGeometry, Shape, SphereGeometry, TorusGeometry, Vector2} from 'three';
import {FACETED_SHAPES} from './schema.js';

function ring({hole}) {
    const tube = (1 - hole) / 4;
    return new TorusGeometry(0.5 - tube, tube, 14, 72).rotateX(Math.PI / 2).scale(1, 0.5 / tube, 1);
}

// High at -x, and running down to the floor at +x.
const ramp = () => new ExtrudeGeometry(new Shape([new Vector2(0, 0), new Vector2(1, 0), new Vector2(0, 1)]), {depth: 1, bevelEnabled: false}).center();

const BUILDERS = {
    cube: () => new BoxGeometry(),
    sphere: ({sides}) => new SphereGeometry(0.5, sides ?? 40, Math.ceil(0.6 * (sides ?? 40))),
    cylinder: ({sides, taper = 0}) => new CylinderGeometry(0.5 * (1 - taper), 0.5, 1, sides ?? 40),
    // Several rows keep the shading smooth towards the tip.
    cone: ({sides}) => new CylinderGeometry(0, 0.5, 1, sides ?? 40, sides ? 1 : 6),
    // Its caps are round when it is twice as tall as it is wide.
    capsule: () => new CapsuleGeometry(0.25, 0.5, 10, 32).scale(2, 1, 2),
    plane: () => new PlaneGeometry().rotateX(-Math.PI / 2),
    ring,
    ramp,
};

/** A new geometry for a shape. It is centred and fills a 1 m cube (a plane lies flat in it), so an object's scale is its size. */
export function shapeGeometry(props) {
    const smooth = BUILDERS[props.type](props);
    if (!props.sides || !FACETED_SHAPES.includes(props.type)) {
        return smooth;
    }
    const faceted = smooth.toNonIndexed();
    faceted.computeVertexNormals();
    return faceted;
}

/** Shapes with one key have one geometry. */
export const shapeKey = ({type, hole, taper, sides}) => [type, hole, taper, sides].join();

/** The size of a shape when it is added, in metres. */
export const STARTING_SIZES = {
    cube: [0.5, 0.5, 0.5],
    sphere: [0.5, 0.5, 0.5],
    cylinder: [0.4, 0.6, 0.4],
    cone: [0.5, 0.6, 0.5],
    capsule: [0.3, 0.6, 0.3],
    ring: [0.6, 0.12, 0.6],
    plane: [1, 1, 1],
    ramp: [1, 0.4, 0.6],
};

/** How each finish takes light, in glTF's terms. */
export const SURFACES = {
    matte: {roughness: 0.7, metalness: 0, glow: 0},
    gloss: {roughness: 0.18, metalness: 0, glow: 0},
    metal: {roughness: 0.26, metalness: 1, glow: 0},
    glow: {roughness: 1, metalness: 0, glow: 0.9},
};
