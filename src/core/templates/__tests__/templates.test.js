import {readTemplate} from '../../../../dev/templates/files.js';
import {createPlay} from '../../play/createPlay.js';
import {addRecord, createScene} from '../../scene/index.js';
import {TEMPLATES} from '../index.js';

/** Plays a template. Objects go by their names. */
async function start(key) {
    const {entries} = await readTemplate(TEMPLATES.find((template) => template.key === key));
    const play = createPlay(createScene(entries), {now: () => 0});
    const idOf = (name) => play.scene.all('objects').find((object) => object.name === name).id;
    play.start();
    const game = {
        play,
        run(seconds) {
            for (let frame = 0; frame < seconds * 60; frame++) {
                play.advance(1 / 60);
                play.showPoses(() => {});
            }
        },
        send(type, name, fields) {
            play.input({type, objectId: name && idOf(name), ...fields});
            game.run(0.05);
        },
        at: (name) => play.poses.world(idOf(name)).position.clone(),
        shows: (name) => !play.scene.get(idOf(name)).hidden,
        heading: () => play.scene.get(play.state.get().stepId).title,
        counters: () => play.state.get().counters,
    };
    game.run(0.05);
    return game;
}

test.each(TEMPLATES)('$title passes the checks of any edit, and no two objects share a name', async (template) => {
    const {entries} = await readTemplate(template);
    const scene = createScene([]);
    scene.apply(entries.map(({collection, record}) => addRecord(collection, record)));
    const names = scene.all('objects').map(({name}) => name);

    expect(scene.entries()).toStrictEqual(JSON.parse(JSON.stringify(entries)));
    expect([...new Set(names)]).toEqual(names);
});

test('the lesson looks at each planet in turn, and ends with them orbiting', async () => {
    const game = await start('solarSystem');
    const home = game.at('Earth');
    for (const name of ['Sun', 'Mercury', 'Venus', 'Earth', 'Mars', 'Jupiter', 'Saturn', 'Uranus', 'Neptune']) {
        game.send('nextStep');
        game.run(1);
        const [x, y, z] = game.play.scene.get(game.play.state.get().stepId).viewpoint.target;
        expect(game.heading()).toContain(name);
        expect(game.at(name).distanceTo({x, y, z})).toBeCloseTo(0);
    }
    game.send('nextStep');
    game.run(5);
    expect(game.at('Earth').distanceTo(home)).toBeGreaterThan(2);
    expect(game.at('Earth').distanceTo(game.at('Moon'))).toBeCloseTo(0.37);

    game.send('firstStep');
    expect(game.at('Earth').distanceTo(home)).toBeCloseTo(0);
});

test.each([
    {taps: ['Cottage door', 'Tower band 2'], ending: 'Safe home', lit: true},
    {taps: ['Basket', 'Lantern'], ending: 'Safe home', lit: true},
    {taps: ['Balloon', 'Mainsail'], ending: 'A light in the sky', lit: false},
])('tapping $taps brings the boat in, with the ending “$ending”', async ({taps, ending, lit}) => {
    const game = await start('lighthouse');
    expect(game.shows('Lamp')).toBe(false);
    game.send('nextStep');
    game.send('nextStep');
    ['Hull', 'Hull'].forEach((name) => game.send('tap', name));
    expect(game.heading()).toBe('Who can help?');

    taps.forEach((name) => game.send('tap', name));
    game.send('nextStep');
    game.run(6);
    expect(game.heading()).toBe(ending);
    expect(game.shows('Lamp')).toBe(lit);
    expect(game.at('Sailboat').distanceTo(game.at('Jetty'))).toBeLessThan(1);
});

test('the data story quotes figures that its tables hold', async () => {
    const {scene} = (await start('dataStory')).play;
    const cells = scene.all('tables').flatMap(({rows}) => rows.flat());
    const quoted = scene.all('steps').flatMap(({caption}) => caption.match(/\d+(?= mm)/g) ?? []);
    expect(quoted).toHaveLength(3);
    expect(cells).toEqual(expect.arrayContaining(quoted.map(Number)));
});

test('the dominoes stand until the ball is tapped, and then every one falls', async () => {
    const game = await start('dominoes');
    game.run(4);
    expect(game.counters().fallen).toBe(0);
    game.send('tap', 'Ball');
    game.run(14);
    expect(game.play.state.get()).toMatchObject({counters: {fallen: 40}, status: 'ended'});
});

describe('bowling', () => {
    const PINS = Array.from({length: 10}, (_, index) => `Pin ${index + 1}`);

    function bowl(game, sideways, speed = 7) {
        game.send('flick', 'Ball', {velocity: [sideways, 0, -speed]});
        game.run(5.5);
    }

    test('a strike scores ten and the bonus, and sets up the next frame', async () => {
        const game = await start('bowling');
        const rack = PINS.map(game.at);
        bowl(game, 0.12, 12);
        expect(game.counters()).toMatchObject({score: 15, frame: 2});
        expect(PINS.filter((pin, index) => game.shows(pin) && game.at(pin).distanceTo(rack[index]) < 0.01)).toEqual(PINS);
    });

    test('fallen pins are cleared for the second ball, and the game ends after five frames', async () => {
        const game = await start('bowling');
        bowl(game, 1);
        expect(game.counters().score).toBeGreaterThan(0);
        expect(game.counters()).toMatchObject({score: 10 - PINS.filter(game.shows).length, frame: 1});
        Array.from({length: 9}, () => bowl(game, 1));
        expect(game.play.state.get()).toMatchObject({status: 'ended', counters: {frame: 5}});
    });

    test('a ball thrown backwards comes back, and costs nothing', async () => {
        const game = await start('bowling');
        const rest = game.at('Ball');
        bowl(game, 0, -4);
        expect(game.at('Ball').distanceTo(rest)).toBeCloseTo(0);
        expect(game.counters()).toMatchObject({score: 0, balls: 0});
    });
});
