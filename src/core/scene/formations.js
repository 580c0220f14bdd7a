import {Vector3} from 'three';
import {topmost} from './objects.js';
import {worldPose} from './poses.js';
import {beginTransform} from './transform.js';

const middleOf = (places) => places.reduce((sum, place) => sum.add(place), new Vector3()).divideScalar(places.length);

const ranksBy = (places, measure) => {
    const sorted = [...places].sort((a, b) => measure(a) - measure(b));
    return places.map((place) => sorted.indexOf(place));
};

/** Evenly spaced between the two that are farthest apart. */
function row(places) {
    const farthestFrom = (from) => places.reduce((best, place) => (place.distanceTo(from) > best.distanceTo(from) ? place : best));
    const start = farthestFrom(middleOf(places));
    const along = farthestFrom(start).clone().sub(start);
    return ranksBy(places, (place) => place.dot(along)).map((rank) => start.clone().addScaledVector(along, rank / (places.length - 1)));
}

/** Evenly spaced around their middle, as far out as the farthest, each at its own height. */
function ring(places) {
    const {x, z} = middleOf(places);
    const bearingOf = (place) => Math.atan2(place.x - x, place.z - z);
    const radius = Math.max(...places.map((place) => Math.hypot(place.x - x, place.z - z)));
    const first = Math.min(...places.map(bearingOf));
    return ranksBy(places, bearingOf).map((rank, index) =>
        new Vector3().setFromCylindricalCoords(radius, first + (2 * Math.PI * rank) / places.length, places[index].y).add({x, y: 0, z}),
    );
}

/** All at the height of the first. */
const level = (places) => places.map((place) => place.clone().setY(places[0].y));

const FORMATIONS = {row, ring, level};

/** Edits that move two or more objects into a 'row', a 'ring' or one 'level'. */
export function lineUp(scene, ids, formation) {
    const roots = topmost(scene, ids);
    const places = roots.map((id) => worldPose(scene, id).position);
    return FORMATIONS[formation](places).flatMap((place, index) => beginTransform(scene, [roots[index]]).moveBy(place.sub(places[index])));
}
