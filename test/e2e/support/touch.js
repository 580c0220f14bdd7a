const mix = (from, to, share) => ({x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share});

async function pointOf(target) {
    if (!target.boundingBox) {
        return target;
    }
    const {x, y, width, height} = await target.boundingBox();
    return {x: x + width / 2, y: y + height / 2};
}

/** Real touch and pen input. A point is `{x, y}` on the page; `tap`, `drag` and `pinch` also take a locator for its centre. */
export function createTouch(cdp) {
    const send = (type, points, timestamp) => cdp.send('Input.dispatchTouchEvent', {type, timestamp, touchPoints: points.map(({x, y}, id) => ({x, y, id}))});
    const down = (...points) => send('touchStart', points);
    const move = (...points) => send('touchMove', points);
    const up = () => send('touchEnd', []);

    async function slide(fingersAt, {steps = 6, hold = false} = {}) {
        await down(...fingersAt(0));
        for (let step = 1; step <= steps; step++) {
            await move(...fingersAt(step / steps));
        }
        if (!hold) {
            // Dated as if the finger had rested, or Chromium starts a fling and spends the next tap on stopping it.
            // The stage times touches by its own clock, so a flick is still a flick.
            await send('touchEnd', [], Date.now() / 1000 + 0.15);
        }
    }

    return {
        down,
        move,
        up,
        /** The system takes the touch away, as when a call comes in. */
        cancel: () => send('touchCancel', []),
        /** Both events leave together, so that a slow machine cannot turn the tap into a long press. */
        async tap(target) {
            const point = await pointOf(target);
            await Promise.all([down(point), up()]);
        },
        /** With `hold`, the finger stays down at the end. */
        async drag(from, to, options) {
            const [start, end] = await Promise.all([from, to].map(pointOf));
            await slide((share) => [mix(start, end, share)], options);
        },
        /** One finger through every point. */
        trace: (points, options) => slide((share) => [points[Math.round(share * (points.length - 1))]], {...options, steps: points.length - 1}),
        /** Two fingers: their gap grows by `scale`, turns by `turn` radians, and their middle travels `to`. */
        async pinch(centre, {scale = 1, turn = 0, to = centre, gap = 100, ...options}) {
            const [start, end] = await Promise.all([centre, to].map(pointOf));
            await slide((share) => {
                const {x, y} = mix(start, end, share);
                const reach = (gap / 2) * (1 + (scale - 1) * share);
                return [-reach, reach].map((offset) => ({x: x + offset * Math.cos(turn * share), y: y + offset * Math.sin(turn * share)}));
            }, options);
        },
        /** A pen through every `{x, y, pressure}`. */
        async stylus(points) {
            const pen = (type, {x, y, pressure = 0.5}) =>
                cdp.send('Input.dispatchMouseEvent', {
                    type,
                    x,
                    y,
                    force: pressure,
                    pointerType: 'pen',
                    button: 'left',
                    buttons: type === 'mouseReleased' ? 0 : 1,
                    clickCount: 1,
                });
            await pen('mousePressed', points[0]);
            for (const point of points.slice(1)) {
                await pen('mouseMoved', point);
            }
            await pen('mouseReleased', points.at(-1));
        },
    };
}
