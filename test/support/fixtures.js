import {Document, WebIO} from '@gltf-transform/core';
import sharp from 'sharp';

/** The colours of a made picture's top-left, top-right, bottom-left and bottom-right quarters, once upright. */
export const QUADRANTS = [
    [220, 40, 40],
    [40, 180, 60],
    [40, 80, 220],
    [240, 200, 40],
];

function picture({width = 96, height = 64, color}) {
    const pixels = Buffer.alloc(width * height * 3);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            pixels.set(color ?? QUADRANTS[(y < height / 2 ? 0 : 2) + (x < width / 2 ? 0 : 1)], (y * width + x) * 3);
        }
    }
    return sharp(pixels, {raw: {width, height, channels: 3}});
}

/** A PNG of the four QUADRANTS, or of one `color` given as `[r, g, b]`. */
export const makePng = (options = {}) => picture(options).png().toBuffer();

const STORED_TURN = {1: 0, 3: 180, 6: 270, 8: 90};

/** A photo as a phone saves it: turned pixels, an EXIF orientation (1, 3, 6 or 8) that rights them, a camera name and a location. */
export const makeJpeg = ({orientation = 8, ...options} = {}) =>
    picture(options)
        .rotate(STORED_TURN[orientation])
        .withExif({
            IFD0: {Make: 'Fixture Camera'},
            IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1', GPSLongitudeRef: 'W', GPSLongitude: '0/1 7/1 0/1'},
        })
        .withMetadata({orientation})
        .jpeg({quality: 92})
        .toBuffer();

function boxMesh(size) {
    const mesh = {positions: [], normals: [], uvs: [], indices: []};
    for (let face = 0; face < 6; face++) {
        const [axis, side] = [face >> 1, face % 2 ? -1 : 1];
        const turned = (vector) => [0, 1, 2].map((index) => vector[(index + 3 - axis) % 3]);
        for (let corner = 0; corner < 4; corner++) {
            const [u, v] = [corner % 2, corner >> 1];
            mesh.positions.push(...turned([side / 2, (u - 0.5) * side, v - 0.5]).map((value, index) => value * size[index]));
            mesh.normals.push(...turned([side, 0, 0]));
            mesh.uvs.push(u, 1 - v);
        }
        mesh.indices.push(...[0, 1, 2, 2, 1, 3].map((corner) => face * 4 + corner));
    }
    return mesh;
}

/** A GLB of one box, `size` metres, with a base `color` as `[r, g, b]` or, if `textured`, the QUADRANTS on each face. */
export async function makeGlb({size = [1, 1, 1], color = [230, 20, 230], textured = false} = {}) {
    const gltf = new Document();
    const buffer = gltf.createBuffer();
    const accessor = (type, array) => gltf.createAccessor().setType(type).setArray(array).setBuffer(buffer);
    const material = gltf.createMaterial().setMetallicFactor(0);
    if (textured) {
        material.setBaseColorTexture(
            gltf
                .createTexture()
                .setMimeType('image/png')
                .setImage(new Uint8Array(await makePng())),
        );
    } else {
        material.setBaseColorFactor([...color.map((level) => (level / 255) ** 2.2), 1]);
    }
    const {positions, normals, uvs, indices} = boxMesh(size);
    const box = gltf
        .createPrimitive()
        .setAttribute('POSITION', accessor('VEC3', new Float32Array(positions)))
        .setAttribute('NORMAL', accessor('VEC3', new Float32Array(normals)))
        .setAttribute('TEXCOORD_0', accessor('VEC2', new Float32Array(uvs)))
        .setIndices(accessor('SCALAR', new Uint16Array(indices)))
        .setMaterial(material);
    gltf.getRoot().setDefaultScene(gltf.createScene().addChild(gltf.createNode('Box').setMesh(gltf.createMesh().addPrimitive(box))));
    return Buffer.from(await new WebIO().writeBinary(gltf));
}
