import {BackSide, BufferGeometry, LineBasicMaterial, LineSegments, MathUtils, Mesh, MeshBasicMaterial, SphereGeometry, Vector3} from 'three';
import {GUIDE, MARKER, putOnLayer} from '../layers';

const RAY_LENGTH = 0.6;
const RAY_COLOR = '#C9952B';

const onCircle = (step, steps, z) => new Vector3(Math.cos((2 * Math.PI * step) / steps), Math.sin((2 * Math.PI * step) / steps), z);
const repeat = (count, make) => Array.from({length: count}, (_, step) => make(step)).flat();
const circleAt = (z) => repeat(32, (step) => [onCircle(step, 32, z), onCircle(step + 1, 32, z)]);

const RAYS = {
    point: () => repeat(6, (step) => [0.13, 0.2].map((length) => new Vector3().setComponent(step % 3, step < 3 ? length : -length))),
    spot: () => [...circleAt(-1), ...repeat(6, (step) => [new Vector3(), onCircle(step, 6, -1)])],
    directional: () => [...circleAt(0), ...repeat(6, (step) => [onCircle(step, 6, 0), onCircle(step, 6, -1)])],
};

/** What stands for a light while editing: a bulb to take hold of, and rays that show where it shines. */
export function createLightMarker(type) {
    const bulb = new Mesh(new SphereGeometry(0.07, 20, 12), new MeshBasicMaterial({toneMapped: false}));
    const rim = new Mesh(new SphereGeometry(0.085, 20, 12), new MeshBasicMaterial({color: RAY_COLOR, side: BackSide, toneMapped: false}));
    const rays = new LineSegments(new BufferGeometry().setFromPoints(RAYS[type]()), new LineBasicMaterial({color: RAY_COLOR, toneMapped: false}));
    return {
        object3d: putOnLayer(bulb.add(rim), MARKER).add(putOnLayer(rays, GUIDE)),
        paint({color, spread}) {
            const half = MathUtils.degToRad(type === 'spot' ? spread / 2 : 13);
            bulb.material.color.set(color);
            if (type !== 'point') {
                rays.scale.set(Math.sin(half), Math.sin(half), Math.cos(half)).multiplyScalar(RAY_LENGTH);
            }
        },
    };
}
