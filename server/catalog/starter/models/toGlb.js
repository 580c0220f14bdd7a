import {Document, NodeIO} from '@gltf-transform/core';
import {Box3, BufferAttribute, BufferGeometry, Color, Quaternion, Triangle, Vector3} from 'three';
import {mergeGeometries, mergeVertices, toCreasedNormals} from 'three/addons/utils/BufferGeometryUtils.js';
import {TURN, times} from '../patterns.js';

const CREASE = 0.72;
const SPIN_SECONDS = 8;
const ROUGHNESS = {matte: 0.8, gloss: 0.35, glow: 1};
// three finds shared corners on a grid of a hundredth, which is too coarse for small parts.
const MAGNIFIED = 100;

/** A piece's triangles in their place, each with its colour. Those without an area, as at a lathe's tip, are left out. */
function trianglesOf({shape, color, matrixWorld, isFaceted}) {
    const {position} = (shape.index ? shape.toNonIndexed() : shape).attributes;
    const [places, colors] = [[], []];
    for (let first = 0; first < position.count; first += 3) {
        const face = new Triangle().setFromAttributeAndIndices(position, first, first + 1, first + 2);
        const paint = new Color(typeof color === 'function' ? color(face.getMidpoint(new Vector3())) : color);
        for (const corner of face.getArea() > 1e-9 ? [face.a, face.b, face.c] : []) {
            places.push(...corner.applyMatrix4(matrixWorld).multiplyScalar(MAGNIFIED));
            colors.push(...paint);
        }
    }
    const geometry = new BufferGeometry()
        .setAttribute('position', new BufferAttribute(new Float32Array(places), 3))
        .setAttribute('color', new BufferAttribute(new Float32Array(colors), 3));
    return toCreasedNormals(geometry, isFaceted ? 0.01 : CREASE);
}

const spinnerOf = (node) => node && (node.spin ? node : spinnerOf(node.parent));

function partsOf(root) {
    const parts = [];
    root.updateMatrixWorld();
    root.traverse((node) => {
        const finish = node.finishName ?? 'matte';
        return node.shape && parts.push({geometry: trianglesOf(node), spinner: spinnerOf(node), look: finish === 'glow' ? `glow ${node.color}` : finish});
    });
    return parts;
}

const distinct = (parts, key) => [...new Set(parts.map((part) => part[key]))].map((value) => [value, parts.filter((part) => part[key] === value)]);

/** A model of the kit as a GLB: standing on its origin, `size` metres long, and with one primitive for each finish. */
export async function toGlb({title, size, build}) {
    const document = new Document();
    const buffer = document.createBuffer();
    const scene = document.createScene(title);
    const accessor = (type, array) => document.createAccessor().setType(type).setArray(array).setBuffer(buffer);

    const parts = partsOf(build());
    const bounds = parts.reduce((box, {geometry}) => box.union(new Box3().setFromBufferAttribute(geometry.attributes.position)), new Box3());
    const base = bounds.getCenter(new Vector3()).setY(bounds.min.y);
    const scale = size / Math.max(...bounds.getSize(new Vector3()));

    function primitiveOf(look, alike, origin) {
        const [finish, glow = '#000000'] = look.split(' ');
        const material = document.createMaterial(finish).setMetallicFactor(0).setRoughnessFactor(ROUGHNESS[finish]);
        const joined = mergeGeometries(alike.map(({geometry}) => geometry));
        const {attributes, index} = mergeVertices(joined.translate(...origin.clone().negate()).scale(scale, scale, scale));
        return document
            .createPrimitive()
            .setMaterial(material.setEmissiveFactor(new Color(glow).multiplyScalar(0.5).toArray()))
            .setAttribute('POSITION', accessor('VEC3', attributes.position.array))
            .setAttribute('NORMAL', accessor('VEC3', attributes.normal.array))
            .setAttribute(
                'COLOR_0',
                accessor(
                    'VEC3',
                    Uint16Array.from(attributes.color.array, (value) => value * 65535),
                ).setNormalized(true),
            )
            .setIndices(accessor('SCALAR', index.array));
    }

    function animate(node, {axis, turns}) {
        const quarters = 4 * turns;
        const seconds = times(quarters + 1, (step) => (SPIN_SECONDS * step) / quarters);
        const rotations = times(quarters + 1, (step) => new Quaternion().setFromAxisAngle(axis, (step * TURN) / 4).toArray());
        const sampler = document.createAnimationSampler();
        sampler.setInput(accessor('SCALAR', new Float32Array(seconds))).setOutput(accessor('VEC4', new Float32Array(rotations.flat())));
        const clip = document.getRoot().listAnimations()[0] ?? document.createAnimation('Spin');
        clip.addSampler(sampler).addChannel(document.createAnimationChannel().setTargetNode(node).setTargetPath('rotation').setSampler(sampler));
    }

    for (const [spinner, together] of distinct(parts, 'spinner')) {
        const origin = spinner?.getWorldPosition(new Vector3()).multiplyScalar(MAGNIFIED) ?? base;
        const mesh = document.createMesh();
        distinct(together, 'look').forEach(([look, alike]) => mesh.addPrimitive(primitiveOf(look, alike, origin)));
        const node = document.createNode(spinner ? 'Rotor' : title).setMesh(mesh);
        scene.addChild(node.setTranslation(origin.clone().sub(base).multiplyScalar(scale).toArray()));
        if (spinner) {
            animate(node, {...spinner.spin, axis: spinner.spin.axis.transformDirection(spinner.matrixWorld)});
        }
    }
    document.getRoot().setDefaultScene(scene);
    return Buffer.from(await new NodeIO().writeBinary(document));
}
