import {BoxGeometry, EdgesGeometry, LineBasicMaterial, LineSegments, Mesh, MeshStandardMaterial} from 'three';
import {disposeTree} from './dispose';

const COLOR = '#8B949E';

/** Holds the place of an object that a newer app or another device made. */
export function createUnknownView() {
    const box = new BoxGeometry(0.4, 0.4, 0.4);
    const object3d = new Mesh(box, new MeshStandardMaterial({color: COLOR, transparent: true, opacity: 0.35}));
    object3d.add(new LineSegments(new EdgesGeometry(box), new LineBasicMaterial({color: COLOR})));
    return {object3d, update() {}, dispose: () => disposeTree(object3d)};
}
