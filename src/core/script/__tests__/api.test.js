import {readFileSync} from 'node:fs';
import {fromRoot} from '../../../../dev/root.js';
import {DYNAMIC} from '../../../../test/physics/games.js';
import {box, startScripts} from '../../../../test/scripts/harness.js';
import {numberedId} from '../../../../test/support/ids.js';
import {EXAMPLES} from '../examples.js';

const sign = (number) => box(number, {kind: 'text', name: 'Sign', shapeProps: undefined, textProps: {content: 'Hi'}});
const steps = ['Start', 'Middle'].map((title, index) => ({
    collection: 'steps',
    record: {id: numberedId(500 + index), order: `a${index}`, title, viewpoint: {position: [0, 1, 3], target: [0, 0, 0]}},
}));

test('a script reads and sets a pose, and the stored scene stays as it was', () => {
    const game = startScripts([
        `self.position = {y: 2}; self.x += 1; self.move(0, 0, -3); self.rotation = {y: 30}; self.turn(0, 90, 0); self.scale = 2;
        console.log(self.position, self.rotation, self.scale.z, self.distanceTo([1, 6, 0]));`,
    ]);
    expect(game.printed()).toEqual(['{x: 1, y: 2, z: -3} {x: 0, y: 120, z: 0} 2 5']);
    expect(game.stored.get(numberedId(1))).toMatchObject({position: [0, 0.5, 0], scale: [1, 1, 1]});
});

test('one axis can be set by itself, and a reading that was kept stays as it was', () => {
    const game = startScripts([
        `const start = self.position;
        self.position.y += 1; self.position.x--; self.scale.z = 3; scene.find('Box 1').velocity['x'] = 2;
        console.log(start, self.position, self.scale, self.velocity);`,
    ]);
    expect(game.printed()).toEqual(['{x: 0, y: 0.5, z: 0} {x: -1, y: 1.5, z: 0} {x: 1, y: 1, z: 3} {x: 2, y: 0, z: 0}']);
});

test.each(['x', 'y', 'z'])('adding to rotation.%s in every frame turns all the way round', (axis) => {
    const game = startScripts([`on('frame', () => { self.rotation.${axis} += 4; });`]);
    game.run(1);
    expect(game.play.poses.world(numberedId(1)).rotation).toMatchObject({[axis]: expect.closeTo(Math.sqrt(0.75)), w: expect.closeTo(-0.5)});
});

test('a colour may be written as CSS or three would', () => {
    const game = startScripts([
        `console.log(...[' Gold', '#F00', 0xff, 'rgb(254.9, 128, 0)', 'hsl(480 100% 25%)'].map((color) => ((self.color = color), self.color)));`,
    ]);
    expect(game.printed()).toEqual(['#ffd700 #F00 #0000ff #ff8000 #008000']);
});

test('an ordinary object that a script moves in every frame pushes bodies and enters zones', () => {
    const game = startScripts([`on('frame', () => { self.x += 0.05; }); on('hit', console.log); on('enter', console.log);`], {
        objects: [box(1), box(2, {physics: {zone: true}}), box(3, {physics: {body: 'dynamic', bounciness: 0}})],
    });
    game.run(2);
    expect(game.printed()).toEqual(['<Box 2>', '<Box 3>']);
    expect(game.at(3).x).toBeGreaterThan(6.9);
});

test('a gliding object that is put back to the far side glides on, and hits nothing on the way', () => {
    const game = startScripts([`self.velocity = {x: -1}; after(0.5, () => { self.x = 9; });`], {
        objects: [box(1, {physics: {body: 'kinematic'}}), box(2, DYNAMIC)],
    });
    game.run(1.5);
    expect([game.at(1).x, game.at(2).x]).toEqual([expect.closeTo(8), expect.closeTo(2)]);
});

test('setting the spin of an object that is being moved doesn’t send it gliding', () => {
    const game = startScripts([`const stop = on('frame', () => { self.x += 0.1; }); after(0.5, () => { self.spin.y = 90; stop(); });`]);
    game.run(2);
    expect(game.at(1).x).toBeCloseTo(2.9);
});

test('a dynamic body that is turned in every frame still falls', () => {
    const game = startScripts([`on('frame', () => self.turn(0, 1, 0));`], {objects: [box(1, {...DYNAMIC, position: [0, 3, 0]})]});
    game.run(2);
    expect(game.at(1).y).toBeCloseTo(0.5);
});

test('frames and timers follow the time played, and Play rests once they are cancelled', () => {
    const game = startScripts([
        `let total = 0, ticks = 0;
        const stops = [on('frame', (seconds) => (total += seconds)), every(0.25, () => ticks++)];
        on('start', () => console.log('start', scene.time));
        after(1.1, () => { stops.forEach((stop) => stop()); console.log(total.toFixed(1), ticks); });`,
    ]);
    game.run(1, 30);
    expect(game.play.needsFrames()).toBe(true);
    game.run(1, 120);
    expect(game.printed()).toEqual(['start 0', '1.1 4']);
    expect(game.play.needsFrames()).toBe(false);
});

test('both sides hear a hit, and can read one that has removed itself', () => {
    const game = startScripts(
        [
            `self.velocity = {x: 8}; on('hit', (other) => { console.log('ball', other); self.remove(); });`,
            `on('hit', (other) => console.log('wall', other.name, other.exists, other.x > 0.5));`,
        ],
        {objects: [box(1, {...DYNAMIC, position: [0, 1, 0]}), box(2)]},
    );
    game.run(1);
    expect(game.printed()).toEqual(['ball <Box 2>', 'wall Box 1 false true']);
});

test('a tap on a part reaches what it is attached to, and no other script', () => {
    const listen = `on('tap', (part) => console.log(self, part));`;
    const game = startScripts([listen, listen], {objects: [box(1), box(2), box(3, {parentId: numberedId(1)})]});
    game.tap(3);
    expect(game.printed()).toEqual(['<Box 1> <Box 3>']);
});

test('scripts, rules and the story set each other off', () => {
    const game = startScripts(
        [
            `on('step', (number, title) => { scene.find(' sign ').text = number + title; });
            on('tap', () => scene.addToCounter('score', 2));
            on('counter', (name, value) => value === 2 && scene.goToStep('Middle'));`,
        ],
        {objects: [box(1), sign(2)], more: steps, rules: [{when: {type: 'counter', counterId: 'score', value: 2}, actions: [{type: 'message', text: 'Two'}]}]},
    );
    const shown = () => game.play.scene.get(numberedId(2)).textProps.content;
    expect(shown()).toBe('1Start');
    game.tap(1);
    game.run(0.1);
    expect([shown(), game.play.state.get().message]).toEqual(['2Middle', 'Two']);
});

test('a copy runs the script with its own variables, under its original’s name', () => {
    const game = startScripts([
        `let frames = 0;
        if (self.isCopy) on('frame', () => ++frames === 3 && self.remove());
        else { self.hide(); const copies = [1, 2].map((y) => self.spawn({y})); console.log(scene.findAll('box 1').length, copies[1].y, copies[1].visible); }`,
    ]);
    game.run(0.2);
    expect(game.printed()).toEqual(['3 2 true']);
    expect(game.play.scene.count('objects')).toBe(1);
});

test('a message is a copy, and reaches a script that starts later', () => {
    const game = startScripts([
        `const data = {list: [1]}; scene.send('hello', data); on('message', (name) => console.log(name, data));`,
        `on('message', (name, data, sender) => { data.list.push(2); console.log(name, data); sender.send('reply'); });`,
    ]);
    game.run(0.1);
    expect(game.printed()).toEqual(['hello {list: [1, 2]}', 'reply {list: [1]}']);
});

test.each([
    ['self.x = 0 / 0', 'x needs a number, not NaN'],
    ['self.position = {y: "1"}', 'position.y needs a number, not "1"'],
    ['self.velocity = 5', 'velocity needs {x, y, z}, not 5'],
    ['self.velocity = [1e9, 0, 0]', 'velocity.x needs a number from -200 to 200, not 1000000000'],
    ['self.move(1)', 'move(x, y, z) needs a number, not undefined'],
    ['const kept = {position: self.position}; kept.position.y = 1', 'Can’t change "y": it is only a reading. Set position itself, as in self.position.y = 1'],
    ['self.position.up = 1', 'Can’t change "up": position has only x, y and z'],
    ['self.position.y = undefined', 'position.y needs a number, not undefined'],
    ['self.colour = "red"', 'Can’t change "colour": a scene object has no such property'],
    ['self.color = "reddish"', 'color needs a colour such as "gold" or "#0B6E69", not "reddish"'],
    ['self.text = "a"', 'Box 1 isn’t a text object'],
    ['self.push("up")', 'Box 1 is a static body'],
    ['self.playMotion()', 'Box 1 has no motion'],
    ['scene.gravity = 0', 'Can’t change "gravity": the scene has no such property'],
    ['scene.say({})', 'say needs text, not an object'],
    ['scene.say("a".repeat(201))', 'say takes at most 200 characters'],
    ['scene.addToCounter("Lives", 1)', 'There is no counter called "Lives". Add it under Rules'],
    ['scene.setCounter("Score", Infinity)', 'setCounter needs a number, not Infinity'],
    ['scene.goToStep(1)', 'There is no step 1'],
    ['after(NaN, () => {})', 'after needs a number, not NaN'],
    ['on("tap")', 'on needs a function, not undefined'],
])('%s is that script’s error', (code, message) => {
    const game = startScripts([`\n${code};`, `scene.addToCounter('Score', 1);`]);
    expect(game.errors()).toEqual([`Line 2: ${message}`]);
    expect(game.play.state.get().problem).toBe(`The script on Box 1 stopped. Line 2: ${message}`);
    expect([game.score(), ...game.at(1)]).toEqual([1, 0, 0.5, 0]);
});

test('the rules’ actions work from a script', () => {
    const game = startScripts(
        [
            `self.push('up', 3); console.log(self.velocity.y);
            const other = scene.find('Box 2'); other.spin = {y: 90}; other.color = 'Teal'; other.visible = false; other.show();
            scene.find('Box 3').playClip('Walk');
            after(0.5, () => { self.putBack(); console.log(self.y, Math.round(other.rotation.y), other.color, other.visible); scene.end('Over'); });`,
        ],
        {objects: [box(1, DYNAMIC), box(2), box(3, {kind: 'model', assetId: numberedId(77)})]},
    );
    game.run(1);
    expect(game.printed()).toEqual(['3', '0.5 45 #008080 true']);
    expect(game.play.state.get()).toMatchObject({status: 'ended', ending: 'Over', clips: {[numberedId(3)]: {name: 'Walk'}}});
});

test('a field that a stranger put on a record never reaches a script', () => {
    const forged = {kind: 'function'};
    const game = startScripts(['console.log(self.text, self.color);'], {
        objects: [box(1, {kind: 'future', shapeProps: {color: forged}, textProps: {content: forged}})],
    });
    expect(game.printed()).toEqual(['null null']);
});

const documented = [...readFileSync(fromRoot('docs/scripting.md'), 'utf8').matchAll(/```js\n(.*?)```/gs)].map(([, source]) => source);

test.each([...documented, ...EXAMPLES.map(({source}) => source)])('example %# runs and does something', (example) => {
    const outcomeOf = (source) => {
        const objects = [box(1, {...DYNAMIC, name: 'Ball', position: [0, 1, 0]}), box(2, {name: 'Door'}), sign(3)];
        const game = startScripts([source, source.includes(`'message'`) ? source : ''], {objects, more: steps});
        game.tap(1);
        game.run(1.5);
        const {scene, poses, state} = game.play;
        return {
            errors: game.errors(),
            shown: JSON.stringify([state.get(), game.printed(), scene.all('objects').map((object) => [object, poses.world(object.id)])]),
        };
    };
    const {errors, shown} = outcomeOf(example);
    expect(errors).toEqual([]);
    expect(shown).not.toBe(outcomeOf('').shown);
});
