import {KHRMaterialsUnlit} from '@gltf-transform/extensions';
import {Color, Vector3} from 'three';

const LARGEST_SHORT_INDEX = 65534;

/** glTF refuses a normal that isn't one long, such as that of a triangle with no area. */
function unitNormals(normals) {
    const [units, normal] = [new Float32Array(normals.length), new Vector3()];
    for (let at = 0; at < normals.length; at += 3) {
        (normal.fromArray(normals, at).lengthSq() > 0 ? normal.normalize() : normal.set(0, 1, 0)).toArray(units, at);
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

    return {
        gltf,
        buffer,
        accessor,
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
        primitive({index, attributes: {position, normal, color, uv}}, material, frame = [1, 1]) {
            // three counts texture rows from the bottom, and glTF from the top.
            const inFrame = (value, at) => frame[at % 2] * Math.abs((at % 2) - value);
            const Indices = position.count > LARGEST_SHORT_INDEX ? Uint32Array : Uint16Array;
            return gltf
                .createPrimitive()
                .setMaterial(material)
                .setIndices(index && accessor('SCALAR', new Indices(index.array)))
                .setAttribute('POSITION', accessor('VEC3', position.array))
                .setAttribute('NORMAL', normal ? accessor('VEC3', unitNormals(normal.array)) : null)
                .setAttribute('COLOR_0', color ? accessor('VEC3', color.array) : null)
                .setAttribute('TEXCOORD_0', material.getBaseColorTexture() && accessor('VEC2', uv.array.map(inFrame)));
        },

        /** Null when there are no primitives, since glTF has no empty mesh. */
        mesh: (name, primitives) =>
            primitives.length > 0 ? primitives.reduce((mesh, primitive) => mesh.addPrimitive(primitive), gltf.createMesh(name)) : null,
    };
}
