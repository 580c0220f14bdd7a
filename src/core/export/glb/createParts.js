import {KHRMaterialsUnlit} from '@gltf-transform/extensions';
import {Color} from 'three';

/** The vertices that 16-bit indices reach. glTF forbids the last index. */
export const MOST_SHORT_INDEXED = 65535;

/** glTF refuses a normal that isn't one long, such as that of a triangle with no area. */
function unitNormals(normals, stride) {
    const {sqrt} = Math;
    const units = new Float32Array((normals.length / stride) * 3);
    for (let from = 0, to = 0, end = units.length; to < end; from += stride, to += 3) {
        const x = normals[from];
        const y = normals[from + 1];
        const z = normals[from + 2];
        const length = sqrt(x * x + y * y + z * z);
        units[to] = length && x / length;
        units[to + 1] = length ? y / length : 1;
        units[to + 2] = length && z / length;
    }
    return units;
}

/** Makes the parts of one glTF document from three's geometry and our own descriptions of surfaces. */
export function createParts(gltf) {
    const buffer = gltf.createBuffer();
    const made = new Map();

    function once(key, make) {
        if (!made.has(key)) {
            made.set(key, make());
        }
        return made.get(key);
    }

    const accessor = (type, array) => gltf.createAccessor().setType(type).setArray(array).setBuffer(buffer);
    const normals = (array, stride) => accessor('VEC3', unitNormals(array, stride));

    return {
        gltf,
        buffer,
        accessor,
        normals,
        /** Calls `make` the first time that it meets `key`, and gives that result from then on. */
        once,

        /** `shade` is the share of the colour that takes light, and `glow` the share that is given off. */
        material({name, color = '#FFFFFF', shade = 1, glow = 0, roughness = 0.7, metalness = 0, opacity = 1, alphaMode, doubleSided = false, unlit, texture}) {
            const material = gltf
                .createMaterial(name)
                .setBaseColorFactor([...new Color(color).multiplyScalar(shade).toArray(), opacity])
                .setEmissiveFactor(new Color(color).multiplyScalar(glow).toArray())
                .setBaseColorTexture(texture ?? null)
                .setEmissiveTexture((glow > 0 && texture) || null)
                .setRoughnessFactor(roughness)
                .setMetallicFactor(metalness)
                .setAlphaMode(opacity < 1 ? 'BLEND' : (alphaMode ?? 'OPAQUE'))
                .setDoubleSided(doubleSided);
            return unlit ? material.setExtension('KHR_materials_unlit', gltf.createExtension(KHRMaterialsUnlit).createUnlit()) : material;
        },

        /** `frame` is the share of the texture's width and height that is shown, from its top left. */
        primitive({index, attributes: {position, normal, uv}}, material, frame = [1, 1]) {
            // three counts texture rows from the bottom, and glTF from the top.
            const inFrame = (value, at) => frame[at % 2] * Math.abs((at % 2) - value);
            const Indices = position.count > MOST_SHORT_INDEXED ? Uint32Array : Uint16Array;
            return gltf
                .createPrimitive()
                .setMaterial(material)
                .setIndices(index && accessor('SCALAR', new Indices(index.array)))
                .setAttribute('POSITION', accessor('VEC3', position.array))
                .setAttribute('NORMAL', normal ? normals(normal.array, 3) : null)
                .setAttribute('TEXCOORD_0', material.getBaseColorTexture() && accessor('VEC2', uv.array.map(inFrame)));
        },

        /** Null when there are no primitives, since glTF has no empty mesh. */
        mesh: (name, primitives) =>
            primitives.length > 0 ? primitives.reduce((mesh, primitive) => mesh.addPrimitive(primitive), gltf.createMesh(name)) : null,
    };
}
