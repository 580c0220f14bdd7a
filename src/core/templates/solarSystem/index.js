import {around, plus, times, viewOf} from '../placing.js';
import {PLANETS} from './planets.js';

const SUN = [0, 1, 0];
const OVERVIEW = viewOf([0.05, 1, -0.9], {away: 11.4, above: 33});

function addPlanet(kit, {name, look, course, hasMoon, hasRings}) {
    const at = around(course.place, course.radius);
    // The planet is attached to its orbit, so spinning the orbit carries it around the Sun.
    const orbit = kit.sketch(`${name}’s orbit`, {at: SUN, motion: {type: 'spin', period: course.year, autoplay: false}});
    const circle = times(97, (index) => around(course.place + 3.75 * index, course.radius));
    orbit.draw('marker', hasMoon ? '#4FD1C2' : '#3D4C7C', Number((0.002 + 0.007 * course.radius).toFixed(3)), circle, {normal: [0, 1, 0]});

    const id = kit.sphere(name, {on: orbit.id, at, turn: [0, 25, course.tilt], motion: {type: 'spin', period: course.day}, ...look});
    if (hasMoon) {
        kit.sphere('Moon', {on: orbit.id, at: plus(at, [0.37, 0, 0]), size: 0.11, texture: 'rock.jpg', motion: {type: 'orbit', aroundId: id, period: 12}});
    }
    if (hasRings) {
        kit.ring('Inner ring', {on: id, size: [1.14, 0.004, 1.14], hole: 0.74, color: '#EBD3A0'});
        kit.ring('Outer ring', {on: id, size: [1.36, 0.004, 1.36], hole: 0.87, color: '#CDB07E'});
    }
    const words = {content: name, size: 0.15 - 0.01 * Math.round(at[2]), color: hasMoon ? '#7FF0E0' : '#EDF2F5', depth: 0, faceViewer: true};
    const label = kit.text(`${name} label`, words, {on: orbit.id, at: plus(at, [0, 0.62 * look.size + 0.17, 0])});
    return {id, label, orbit: orbit.id, middle: plus(SUN, at)};
}

function build(kit) {
    const sun = kit.sphere('Sun', {at: SUN, size: 1.05, color: '#FFA733', finish: 'glow', texture: 'sun.jpg', motion: {type: 'spin', period: 60}});
    kit.light('Sunlight', {type: 'point', color: '#FFE2B0', intensity: 2, range: 20}, {on: sun});
    const planets = PLANETS.map((planet) => ({...planet, ...addPlanet(kit, planet)}));
    const orbits = planets.map(({orbit}) => orbit);
    const unlabelled = {shows: Object.fromEntries(planets.map(({label}) => [label, false]))};

    const opening = kit.step('Meet the planets', 'Eight planets travel around one star. The real ones are much farther apart.', OVERVIEW);
    kit.step(
        'The Sun, our star',
        'This ball of glowing gas is 109 times as wide as Earth. Its pull keeps every planet on its path.',
        viewOf(SUN, {away: 5, above: 30}),
        unlabelled,
    );
    const visits = planets.map(({heading, caption, middle, look, hasMoon, hasRings}) => {
        const away = look.size * (hasMoon || hasRings ? 6.2 : 4.6);
        return kit.step(heading, caption, viewOf(middle, {away, side: 24 * Math.sign(middle[0]), above: 28}), unlabelled);
    });
    const finale = kit.step('Round they go', 'Watch them race. The closer a planet is to the Sun, the shorter its year.', viewOf(SUN, {away: 20, above: 50}));

    kit.rule({type: 'stepBegins', stepId: finale}, {type: 'playMotion', objectIds: orbits});
    for (const stepId of [opening, visits.pop()]) {
        kit.rule({type: 'stepBegins', stepId}, {type: 'putBack', objectIds: orbits});
    }
}

export const solarSystem = {
    key: 'solarSystem',
    title: 'Our Solar System',
    kind: 'Guided lesson',
    textures: ['sun.jpg', ...PLANETS.flatMap(({look}) => look.texture ?? [])],
    settings: {backdrop: 'space', floor: false, ambient: 0.9, viewpoint: OVERVIEW},
    build,
};
