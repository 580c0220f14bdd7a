import {createTouchRouter} from '../touchRouter';

const at = (x, more) => ({x, y: 0, t: 0, ...more});

function setUp({claims = true} = {}) {
    const view = {orbit: jest.fn(), pan: jest.fn(), zoom: jest.fn()};
    const drag = {move: jest.fn(), end: jest.fn(), cancel: jest.fn()};
    const handler = {begin: () => (claims ? drag : null), tap: jest.fn(), doubleTap: jest.fn()};
    const router = createTouchRouter(view);
    return {view, drag, handler, router, remove: router.push(handler)};
}

test.each([
    ['the finger lifts', 'end', ({router}) => router.up(1, at(30))],
    ['the touch is cancelled', 'cancel', ({router}) => router.cancel()],
    ['a second finger lands', 'cancel', ({router}) => router.down(2, at(200))],
    ['its tool closes', 'cancel', ({remove}) => remove()],
])('a drag lets go, once, when %s', (_, ending, interrupt) => {
    const parts = setUp();
    const {router, drag, handler} = parts;
    router.down(1, at(0));
    router.move([[1, at(30)]]);
    interrupt(parts);
    router.move([[1, at(60)]]);
    router.up(1, at(60));
    expect(drag.move).toHaveBeenCalledTimes(1);
    expect([drag.end, drag.cancel].map(({mock}) => mock.calls.length)).toEqual(ending === 'end' ? [1, 0] : [0, 1]);
    expect(handler.tap).not.toHaveBeenCalled();
});

test('one free finger orbits, and two pan and zoom', () => {
    const {router, view} = setUp({claims: false});
    router.down(1, at(0));
    router.move([[1, at(20)]]);
    router.down(2, at(120));
    router.move([[2, at(220)]]);
    expect([view.orbit, view.pan, view.zoom].map(({mock}) => mock.calls)).toEqual([[[20, 0]], [[50, 0]], [[2]]]);
});

test('a quick second tap is a double tap, even if it is heard of late, and a slow one is not', () => {
    const {router, handler} = setUp({claims: false});
    jest.useFakeTimers();
    for (const [t, pause] of [
        [0, 0],
        [900, 200],
        [2000, 0],
        [2400, 400],
    ]) {
        jest.advanceTimersByTime(pause);
        router.down(1, at(0, {t}));
        router.up(1, at(2, {t}));
    }
    jest.useRealTimers();
    expect([handler.tap, handler.doubleTap].map(({mock}) => mock.calls.length)).toEqual([3, 1]);
});

test('a palm beside the stylus changes nothing', () => {
    const {router, drag} = setUp();
    router.down(1, at(0, {stylus: true}));
    router.down(2, at(90));
    router.move([[1, at(30, {stylus: true})]]);
    expect([drag.move, drag.cancel].map(({mock}) => mock.calls.length)).toEqual([1, 0]);
});
