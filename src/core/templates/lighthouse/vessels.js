import {MathUtils} from 'three';
import {around, times} from '../placing.js';
import {SEA_LEVEL} from './island.js';

const VOYAGE = {from: 34, to: -12, radius: 1.68, seconds: 5};

const afloat = (degrees) => ({at: around(degrees, VOYAGE.radius, SEA_LEVEL + 0.13), turn: [0, degrees, 0]});

/** It waits until a rule sets it sailing to the jetty. */
export function addSailboat(kit) {
    const trackId = kit.newId();
    const motion = {type: 'path', trackId, loop: false, autoplay: false};
    const boat = kit.cylinder('Sailboat', {...afloat(VOYAGE.from), size: [0.8, 0.024, 0.3], color: '#F1DDB8', motion});
    const poses = times(31, (index) => afloat(MathUtils.lerp(VOYAGE.from, VOYAGE.to, MathUtils.smoothstep(index, 0, 30))));
    kit.track({id: trackId, objectId: boat, seconds: VOYAGE.seconds, poses});

    kit.cylinder('Hull', {on: boat, at: [0, -0.08, 0], turn: [180, 0, 0], size: [0.79, 0.14, 0.29], taper: 0.3, color: '#C93F22'});
    const mast = kit.cylinder('Mast', {on: boat, at: [-0.03, 0.42, 0], size: [0.024, 0.84, 0.024], color: '#5C3620'});
    kit.ramp('Mainsail', {on: mast, at: [0.2, 0.03, 0], size: [0.36, 0.7, 0.008], color: '#FFF8EC'});
    kit.ramp('Jib', {on: mast, at: [-0.17, -0.04, 0], turn: [0, 180, 0], size: [0.3, 0.6, 0.008], color: '#F6B234'});
    return boat;
}

export function addBalloon(kit) {
    const balloon = kit.sphere('Balloon', {at: [0.95, 2.75, -0.5], size: 0.74, texture: 'stripes.jpg', motion: {type: 'bob', reach: 0.14, period: 6}});
    kit.cylinder('Skirt', {on: balloon, at: [0, -0.35, 0], turn: [180, 0, 0], size: [0.606, 0.28, 0.606], taper: 0.68, texture: 'stripes.jpg'});
    const {draw} = kit.sketch('Ropes', {on: balloon});
    times(4, (index) => draw('tube', '#5C3620', 0.008, [around(90 * index + 45, 0.095, -0.48), around(90 * index + 45, 0.07, -0.64)]));
    kit.cylinder('Basket', {on: balloon, at: [0, -0.68, 0], turn: [180, 0, 0], size: [0.16, 0.1, 0.16], taper: 0.2, sides: 8, color: '#9A6535'});
    const flame = kit.sphere('Burner flame', {on: balloon, at: [0, -0.55, 0], size: [0.07, 0.13, 0.07], color: '#FF9A2E', finish: 'glow', hidden: true});
    kit.sketch('Burner glow', {on: flame, size: 1.8}).draw('glow', '#FFB13B', 0.1, [[0, 0, 0]]);
    return {balloon, flame};
}
