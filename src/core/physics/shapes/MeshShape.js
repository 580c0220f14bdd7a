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
    /** @param {{positions: Float32Array, indices: Uint32Array}} surface */
    constructor({positions, indices}) {
        super({type: SHAPE_TYPES.TRIMESH});
        this.geometry = new BufferGeometry().setAttribute('position', new BufferAttribute(positions, 3)).setIndex(new BufferAttribute(indices.slice(), 1));
        this.geometry.computeBoundingSphere();
        this.tree = new MeshBVH(this.geometry);
        this.triangles = new Map();
        this.updateBoundingSphereRadius();
    }

    /** Calls `visit({polytope})` for each triangle that touches a Box3. */
    eachTriangleIn(region, visit) {
        this.tree.shapecast({
            intersectsBounds: (bounds) => bounds.intersectsBox(region),
            intersectsTriangle: (triangle, index) => {
                if (region.intersectsTriangle(triangle) && triangle.getArea() > 1e-12) {
                    if (!this.triangles.has(index)) {
                        this.triangles.set(index, {polytope: createPolytope([triangle.a, triangle.b, triangle.c], BOTH_SIDES)});
                    }
                    visit(this.triangles.get(index));
                }
            },
        });
    }

    updateBoundingSphereRadius() {
        const {center, radius} = this.geometry.boundingSphere;
        this.boundingSphereRadius = center.length() + radius;
    }

    calculateWorldAABB({x, y, z}, _rotation, min, max) {
        const radius = this.boundingSphereRadius;
        min.set(x - radius, y - radius, z - radius);
        max.set(x + radius, y + radius, z + radius);
    }
}
