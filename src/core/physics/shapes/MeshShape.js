import {SHAPE_TYPES} from 'cannon-es';
import {Box3, BufferAttribute, BufferGeometry} from 'three';
import {MeshBVH} from 'three-mesh-bvh';
import {Triangle} from '../solids/Triangle.js';
import {BoundedShape} from './BoundedShape.js';

export const trianglePiece = (corners) => ({solid: new Triangle(corners), bounds: new Box3().setFromPoints(corners)});

/** A surface of triangles, solid from both sides. cannon-es's Trimesh stops at 32,767 vertices, and its tree returns far more triangles than are near. */
export class MeshShape extends BoundedShape {
    /** @param {() => {positions: Float32Array, indices: Uint32Array}} readSurface called when something first comes near */
    constructor(bounds, readSurface) {
        super(SHAPE_TYPES.TRIMESH, bounds);
        this.readSurface = readSurface;
        this.tree = null;
        this.pieces = new Map();
    }

    buildTree() {
        if (!this.tree) {
            const {positions, indices} = this.readSurface();
            this.tree = new MeshBVH(new BufferGeometry().setAttribute('position', new BufferAttribute(positions, 3)).setIndex(new BufferAttribute(indices, 1)));
        }
        return this.tree;
    }

    /** `{solid, bounds}` for each triangle whose bounds touch a Box3. */
    piecesIn(region) {
        const found = [];
        if (region.intersectsBox(this.bounds)) {
            this.buildTree().shapecast({
                intersectsBounds: (bounds) => bounds.intersectsBox(region),
                intersectsTriangle: (triangle, index) => {
                    let piece = this.pieces.get(index);
                    if (piece === undefined) {
                        piece = triangle.getArea() > 1e-12 ? trianglePiece([triangle.a, triangle.b, triangle.c]) : null;
                        this.pieces.set(index, piece);
                    }
                    if (piece?.bounds.intersectsBox(region)) {
                        found.push(piece);
                    }
                },
            });
        }
        return found;
    }
}
