import {EXTMeshGPUInstancing} from '@gltf-transform/extensions';
import {Matrix4, Quaternion, Vector3} from 'three';
import {mergeGeometries} from 'three/examples/jsm/utils/BufferGeometryUtils.js';
import {buildChart, chartCharacters} from '../../chart/meshes/buildChart.js';
import {tableOf} from '../../chart/series.js';

// Every program reads plain triangles, but thousands of marks would make tens of megabytes of them.
const MOST_MERGED_MARKS = 500;

function instancesOf(parts, matrices) {
    const poses = matrices.map((matrix) => {
        const pose = [new Vector3(), new Quaternion(), new Vector3()];
        matrix.decompose(...pose);
        return pose;
    });
    const column = (type, index) => parts.accessor(type, new Float32Array(poses.flatMap((pose) => pose[index].toArray())));
    return parts.gltf
        .createExtension(EXTMeshGPUInstancing)
        .setRequired(true)
        .createInstancedMesh()
        .setAttribute('TRANSLATION', column('VEC3', 0))
        .setAttribute('ROTATION', column('VEC4', 1))
        .setAttribute('SCALE', column('VEC3', 2));
}

function nodeOf(parts, {name, geometry, color, unlit, glow = 0, matrices = new Matrix4().elements}) {
    const marks = Array.from({length: matrices.length / 16}, (_, index) => new Matrix4().fromArray(matrices, 16 * index));
    const isCrowd = marks.length > MOST_MERGED_MARKS;
    const drawn = isCrowd ? geometry : mergeGeometries(marks.map((matrix) => geometry.clone().applyMatrix4(matrix)));
    const material = parts.material({name, color, unlit, glow, shade: 1 - glow});
    const node = parts.gltf.createNode(name).setMesh(parts.mesh(name, [parts.primitive(drawn, material)]));
    return isCrowd ? node.setExtension('EXT_mesh_gpu_instancing', instancesOf(parts, marks)) : node;
}

/** A chart becomes a node for each of its parts: board, words, rules and each series. */
export async function fillChart({scene, parts, sources}, node, object) {
    const table = tableOf(scene, object);
    const fonts = await sources.fonts({content: chartCharacters(object.chartProps, table)});
    buildChart(object.chartProps, table, {fonts, dark: sources.dark})
        .parts.filter(({geometry, matrices}) => geometry.attributes.position?.count > 0 && matrices?.length !== 0)
        .forEach((part) => node.addChild(nodeOf(parts, part)));
}
