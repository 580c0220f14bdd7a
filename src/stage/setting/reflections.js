import {Color, CubeTexture, DataTexture, MathUtils, SRGBColorSpace, Vector3} from 'three';

const {lerp, smoothstep} = MathUtils;

/** The texture holds light divided by this, so that the softboxes fit in eight bits. */
export const REFLECTION_RANGE = 4;

const SKY = new Color('#EAF4FF').toArray();
const GROUND = new Color('#A9A49E').toArray();
const SOFTBOXES = [new Vector3(-3, 5, 6), new Vector3(7, 3, 1), new Vector3(-3, 3, -6)].map((direction) => direction.normalize());

// From a mirror to fully matte: how wide the horizon and a softbox's edge are, and how bright that leaves the softbox.
const MATTE = {horizon: 1.25, edge: [-0.3, 1.2], peak: 0.32};
const LEVELS = [
    {horizon: 0.15, edge: [0.93, 0.97], peak: 3},
    {horizon: 0.25, edge: [0.9, 0.99], peak: 2.7},
    {horizon: 0.6, edge: [0.65, 1.05], peak: 1.05},
    MATTE,
    MATTE,
];

const FACES = [(u, v) => [1, -v, -u], (u, v) => [-1, -v, u], (u, v) => [u, 1, v], (u, v) => [u, -1, -v], (u, v) => [u, -v, 1], (u, v) => [-u, -v, -1]];

function paintFace(directionAt, size, {horizon, edge, peak}) {
    const pixels = new Uint8Array(size * size * 4).fill(255);
    const direction = new Vector3();
    for (let index = 0; index < size * size; index++) {
        direction.fromArray(directionAt((2 * (index % size) + 1) / size - 1, (2 * Math.floor(index / size) + 1) / size - 1)).normalize();
        const skyShare = smoothstep(direction.y, -horizon, horizon);
        let light = 1;
        for (let box = 0; box < SOFTBOXES.length; box++) {
            light += peak * smoothstep(direction.dot(SOFTBOXES[box]), edge[0], edge[1]);
        }
        for (let channel = 0; channel < 3; channel++) {
            pixels[4 * index + channel] = 255 * ((lerp(GROUND[channel], SKY[channel], skyShare) * light) / REFLECTION_RANGE) ** (1 / 2.2);
        }
    }
    return new DataTexture(pixels, size, size);
}

let painted;

/**
 * A small photo studio for metal and gloss to reflect. Its blurred levels are painted directly: three's own filter
 * needs float targets, which not every phone has, and would run again for each GL context.
 */
export function createReflections() {
    painted ??= LEVELS.map((level, index) => FACES.map((face) => paintFace(face, 64 >> index, level)));
    const [sharp, ...blurred] = painted.map((faces) => new CubeTexture(faces));
    return Object.assign(sharp, {mipmaps: blurred, generateMipmaps: false, isPMREMTexture: true, colorSpace: SRGBColorSpace, needsUpdate: true});
}
