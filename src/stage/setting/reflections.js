import {Color, DataTexture, DataUtils, EquirectangularReflectionMapping, HalfFloatType, LinearFilter, MathUtils, RGBAFormat, Vector3} from 'three';

const WIDTH = 128;
const HEIGHT = 64;
const SKY = new Color('#EAF4FF');
const GROUND = new Color('#A9A49E');
const SOFTBOXES = [new Vector3(-3, 5, 6), new Vector3(7, 3, 1), new Vector3(-3, 3, -6)].map((direction) => direction.normalize());

let pixels;

function paintStudio() {
    const data = new Uint16Array(WIDTH * HEIGHT * 4);
    const direction = new Vector3();
    const color = new Color();
    for (let index = 0; index < WIDTH * HEIGHT; index++) {
        const latitude = ((Math.floor(index / WIDTH) + 0.5) / HEIGHT - 0.5) * Math.PI;
        const longitude = (((index % WIDTH) + 0.5) / WIDTH - 0.5) * 2 * Math.PI;
        direction.set(Math.cos(latitude) * Math.cos(longitude), Math.sin(latitude), Math.cos(latitude) * Math.sin(longitude));
        const lamps = SOFTBOXES.reduce((sum, softbox) => sum + MathUtils.smoothstep(direction.dot(softbox), 0.93, 0.97), 0);
        color.lerpColors(GROUND, SKY, MathUtils.smoothstep(direction.y, -0.15, 0.25)).multiplyScalar(1.05 + 3 * lamps);
        data.set([color.r, color.g, color.b, 1].map(DataUtils.toHalfFloat), index * 4);
    }
    return data;
}

/** A small photo studio for metal and gloss to reflect. */
export function createReflections() {
    pixels ??= paintStudio();
    const texture = new DataTexture(pixels, WIDTH, HEIGHT, RGBAFormat, HalfFloatType, EquirectangularReflectionMapping);
    return Object.assign(texture, {magFilter: LinearFilter, minFilter: LinearFilter, needsUpdate: true});
}

/** Blurring reflections needs half-float targets, which not every phone has. */
export const canReflect = (renderer) => renderer.extensions.has('EXT_color_buffer_half_float') || renderer.extensions.has('EXT_color_buffer_float');
