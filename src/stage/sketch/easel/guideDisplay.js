import {Mesh, PlaneGeometry, SphereGeometry} from 'three';
import {asSheet} from 'core/sketch/drawing/guides';
import {disposeTree} from '../../dispose';
import {createGuideMaterial} from './guideMaterial';

const CELLS = 8;

function sheetFilm(guide) {
    const {line, axis, size} = asSheet(guide);
    const geometry = new PlaneGeometry(1, 1, line.length - 1, 1);
    const {position, uv} = geometry.attributes;
    const along = [0];
    line.slice(1).forEach((point, index) => along.push(along[index] + point.distanceTo(line[index])));
    const length = along[along.length - 1];
    for (let vertex = 0; vertex < position.count; vertex++) {
        const index = vertex % line.length;
        position.setXYZ(vertex, ...line[index].clone().addScaledVector(axis, (uv.getY(vertex) - 0.5) * size));
        uv.setX(vertex, along[index] / length);
    }
    geometry.computeVertexNormals();
    return {geometry, cells: [Math.ceil((CELLS * length) / size), CELLS], edges: [Number(guide.shape === 'sheet'), 1]};
}

const FILMS = {
    plane: () => ({geometry: new PlaneGeometry(), cells: [CELLS, CELLS], edges: [1, 1]}),
    sphere: ({size}) => ({geometry: new SphereGeometry(size / 2, 64, 32), cells: [2 * CELLS, CELLS], edges: [0, 0]}),
    cylinder: sheetFilm,
    sheet: sheetFilm,
};

/** Shows the guide that is being drawn on. A plane is endless, and shows as much of itself as its `extent`. */
export function createGuideDisplay() {
    const object3d = new Mesh(undefined, createGuideMaterial());
    const {uniforms} = object3d.material;
    let built = {};

    return {
        object3d,
        show(guide, color) {
            object3d.visible = guide?.shape in FILMS;
            if (!object3d.visible) {
                return;
            }
            if (['shape', 'size', 'line'].some((field) => guide[field] !== built[field])) {
                const {geometry, cells, edges} = FILMS[guide.shape](guide);
                object3d.geometry.dispose();
                object3d.geometry = geometry;
                uniforms.cells.value.fromArray(cells);
                uniforms.edges.value.fromArray(edges);
                built = guide;
            }
            const [width, height] = guide.extent ?? [1, 1];
            if (guide.extent) {
                uniforms.cells.value.y = Math.max(1, Math.round((CELLS * height) / width));
            }
            uniforms.tint.value.set(color);
            object3d.position.copy(guide.center);
            object3d.quaternion.copy(guide.rotation ?? object3d.quaternion.identity());
            object3d.scale.set(width, height, 1);
        },
        dispose: () => disposeTree(object3d),
    };
}
