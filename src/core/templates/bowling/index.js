import {FLOOR, THIS} from '../../play/rules/targets.js';
import {viewOf} from '../placing.js';
import {addAlley} from './alley.js';
import {addBall, addPins} from './pieces.js';

const FRAMES = 5;
const BONUS = 5;

const wait = (seconds) => ({type: 'wait', seconds});
const add = (counterId, value) => ({type: 'addToCounter', counterId, value});
const set = (counterId, value) => ({type: 'setCounter', counterId, value});
const reaches = (counterId, value) => ({type: 'counter', counterId, value});

/** Five frames of two balls. A pin is a point, and clearing all ten earns a bonus. */
function build(kit) {
    const ball = [addBall(kit)];
    const pins = addPins(kit);
    const deck = addAlley(kit);
    const returnBall = {type: 'putBack', objectIds: ball};

    kit.rule({type: 'fall', objectIds: pins}, add('score', 1), add('down', 1), wait(1), {type: 'hide', objectIds: [THIS]});
    // A bouncing ball may enter the zone again, so a counter makes sure that it is counted once.
    kit.rule({type: 'enter', objectIds: ball, otherIds: [deck]}, set('arrived', 1));
    kit.rule(reaches('arrived', 1), wait(3), returnBall, set('arrived', 0), add('balls', 1));
    kit.rule({type: 'hit', objectIds: ball, otherIds: [FLOOR]}, returnBall);
    // Counting one ball as played makes this the frame's last, also after a strike.
    kit.rule(reaches('down', pins.length), {type: 'message', text: `All ten! ${BONUS} bonus points`}, add('score', BONUS), set('balls', 1));
    kit.rule(
        reaches('balls', 2),
        {type: 'hide', objectIds: [...pins, ...ball]},
        wait(1.1),
        {type: 'putBack', objectIds: pins},
        {type: 'show', objectIds: [...pins, ...ball]},
        set('balls', 0),
        set('down', 0),
        add('frame', 1),
    );
    kit.rule(reaches('frame', FRAMES + 1), set('frame', FRAMES), {type: 'end', text: 'That’s the game!'});
}

export const bowling = {
    key: 'bowling',
    title: 'Lucky Lane',
    kind: 'Bowling game',
    textures: ['boards.jpg', 'marble.jpg'],
    settings: {
        backdrop: 'space',
        ambient: 1.1,
        hint: 'Flick the ball up to bowl',
        counters: [
            {id: 'score', name: 'Score'},
            {id: 'frame', name: 'Frame', start: 1},
            {id: 'arrived', name: 'Ball at the pins', shown: false},
            {id: 'balls', name: 'Balls played', shown: false},
            {id: 'down', name: 'Pins down', shown: false},
        ],
        viewpoint: viewOf([0, 0.2, -0.5], {away: 5.2, above: 19}),
    },
    build,
};
