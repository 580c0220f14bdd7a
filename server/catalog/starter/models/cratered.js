import {Vector3} from 'three';
import {scatter, times} from '../patterns.js';
import {globe} from './kit.js';

const GOLDEN_ANGLE = 2.39996;

/** A faceted globe of radius 1 with `count` craters sunk into it. Its colours are those of their floors, the ground and their rims. */
export function cratered({count, width, detail}, [floor, ground, rim]) {
    const craters = times(count, (index) => ({
        middle: new Vector3().setFromSphericalCoords(1, Math.acos(1 - (2 * index + 1) / count), index * GOLDEN_ANGLE),
        radius: width * (0.55 + 0.6 * scatter(index)),
    }));

    function heightAt(point) {
        const direction = point.clone().normalize();
        return craters.reduce((height, {middle, radius}) => {
            const out = direction.distanceTo(middle) / radius;
            return height + radius * (out < 1 ? 0.36 * out ** 4 - 0.24 : Math.max(0, 0.12 - 0.25 * (out - 1)));
        }, 0);
    }

    const made = globe(1, (face) => (heightAt(face) < -0.015 ? floor : heightAt(face) > 0.012 ? rim : ground), detail);
    return made.faceted().reshaped((corner) => corner.multiplyScalar(1 + heightAt(corner)));
}
