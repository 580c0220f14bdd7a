import {Shape} from 'cannon-es';

/** A cannon-es shape that only our narrowphase collides with. All that cannon-es needs of it follows from `bounds`, a Box3. */
export class BoundedShape extends Shape {
    constructor(type, bounds, solid = null) {
        super({type});
        this.bounds = bounds;
        this.solid = solid;
        this.boundingSphereRadius = bounds.min.clone().negate().max(bounds.max).length();
    }

    updateBoundingSphereRadius() {}

    calculateWorldAABB({x, y, z}, _rotation, min, max) {
        const radius = this.boundingSphereRadius;
        min.set(x - radius, y - radius, z - radius);
        max.set(x + radius, y + radius, z + radius);
    }
}
