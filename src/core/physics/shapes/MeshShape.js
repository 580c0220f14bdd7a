import {SHAPE_TYPES, Shape} from 'cannon-es';
import {BufferAttribute, BufferGeometry} from 'three';
import {MeshBVH} from 'three-mesh-bvh';
import {createPolytope} from '../collision/polytope.js';

const BOTH_SIDES = [
    [0, 1, 2],
    [2, 1, 0],
];

/** A surface of triangles, solid from both sides. cannon-es's Trimesh stops at 32,767 vertices, and its tree returns far more triangles than are near. */
export class MeshShape extends Shape {
    /**
     * @param {Box3} bounds
     * @param {() => {positions: Float32Array, indices: Uint32Array}} readSurface called when something first comes near
     */
    constructor(bounds, readSurface) {
        super({type: SHAPE_TYPES.TRIMESH});
        this.bounds = bounds;
        this.readSurface = readSurface;
        this.tree = null;
        this.triangles = new Map();
        this.updateBoundingSphereRadius();
    }

    buildTree() {
        if (!this.tree) {
            const {positions, indices} = this.readSurface();
            this.tree = new MeshBVH(new BufferGeometry().setAttribute('position', new BufferAttribute(positions, 3)).setIndex(new BufferAttribute(indices, 1)));
        }
        return this.tree;
    }

    /** Calls `visit({polytope})` for each triangle that touches a Box3. */
    eachTriangleIn(region, visit) {
        if (!region.intersectsBox(this.bounds)) {
            return;
        }
        this.buildTree().shapecast({
            intersectsBounds: (bounds) => bounds.intersectsBox(region),
            intersectsTriangle: (triangle, index) => {
                let known = this.triangles.get(index);
                if (!known) {
                    const corners = [triangle.a, triangle.b, triangle.c];
                    known = {bounds: region.clone().setFromPoints(triangle.getArea() > 1e-12 ? corners : []), polytope: createPolytope(corners, BOTH_SIDES)};
                    this.triangles.set(index, known);
                }
                if (region.intersectsBox(known.bounds)) {
                    visit(known);
                }
            },
        });
    }

    updateBoundingSphereRadius() {
        this.boundingSphereRadius = this.bounds.min.clone().negate().max(this.bounds.max).length();
    }

    calculateWorldAABB({x, y, z}, _rotation, min, max) {
        const radius = this.boundingSphereRadius;
        min.set(x - radius, y - radius, z - radius);
        max.set(x + radius, y + radius, z + radius);
    }
}
