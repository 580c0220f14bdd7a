import {BufferAttribute, BufferGeometry, Mesh, Sphere} from 'three';
import {indexOf} from 'core/sketch/mesh/pieces';
import {DECOR, putOnLayer} from '../layers';

/** A piece as three's geometry. Its `box` is given, because measuring the vertices would cost more than making them. */
export function geometryOf(piece, box) {
    const {positions, normals, colors} = piece;
    const geometry = new BufferGeometry()
        .setIndex(new BufferAttribute(indexOf(piece), 1))
        .setAttribute('position', new BufferAttribute(positions, 3))
        .setAttribute('normal', new BufferAttribute(new Int8Array(normals.buffer, normals.byteOffset, normals.byteLength), 4, true))
        .setAttribute('color', new BufferAttribute(colors, 4, true));
    if (piece.finish === 'halo') {
        const ahead = new Float32Array(positions.length);
        ahead.set(positions.subarray(3 * piece.form.vertices));
        geometry.setAttribute('ahead', new BufferAttribute(ahead, 3));
    }
    return Object.assign(geometry, {boundingBox: box, boundingSphere: box.getBoundingSphere(new Sphere())});
}

export function meshOf(geometry, finish, materials) {
    const mesh = new Mesh(geometry, materials[finish]);
    return finish === 'halo' ? putOnLayer(mesh, DECOR) : Object.assign(mesh, {castShadow: true, receiveShadow: true});
}
