const SLOP = 7;
const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_REACH = 30;

/**
 * @typedef {{x: number, y: number, t: number, stylus?: boolean, pressure?: number, moved?: boolean}} TouchPoint
 *   In points and milliseconds. `moved` is true once the finger has gone further than a tap does.
 * @typedef {{move?: (point: TouchPoint) => void, end?: (point: TouchPoint) => void, cancel?: () => void}} Drag
 *   Exactly one of `end` and `cancel` is called. A second finger cancels.
 * @typedef {object} TouchHandler
 * @property {(point: TouchPoint) => Drag | null} [begin] a finger landed; without a drag it orbits the view
 * @property {(point: TouchPoint) => void} [tap] it lifted without moving
 * @property {(point: TouchPoint) => void} [doubleTap] in place of the second tap
 * @property {(dx: number, dy: number) => boolean} [slide] two fingers moved together; true keeps them from panning. Three always pan.
 */

const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Gives one finger to the newest handler, and two fingers to the view. */
export function createTouchRouter(view) {
    const fingers = new Map();
    let handlers = [];
    let single = null;
    let lastTap = null;

    function cancelSingle() {
        const drag = single?.drag;
        single = null;
        drag?.cancel?.();
    }

    function pinch() {
        const [a, b] = fingers.values();
        return b && {x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, spread: Math.max(20, gap(a, b))};
    }

    function tap(handler, point) {
        const second = handler.doubleTap && lastTap && gap(point, lastTap) < DOUBLE_TAP_REACH;
        lastTap = second ? null : point;
        // A timer queues behind the touches that came before it, so a slow frame after the first tap can't make the second late.
        setTimeout(() => lastTap === point && (lastTap = null), DOUBLE_TAP_MS);
        (second ? handler.doubleTap : handler.tap)?.(point);
    }

    return {
        /** Puts a handler in charge until the returned function is called. */
        push(handler) {
            cancelSingle();
            handlers = [handler, ...handlers];
            return () => {
                handlers = handlers.filter((other) => other !== handler);
                if (single?.handler === handler) {
                    cancelSingle();
                }
            };
        },
        down(id, point) {
            // A palm that lands beside the stylus is no second finger.
            if (single?.start.stylus) {
                return;
            }
            cancelSingle();
            if (point.stylus) {
                fingers.clear();
            }
            fingers.set(id, point);
            if (fingers.size === 1) {
                const [handler = {}] = handlers;
                single = {id, handler, start: point, moved: false, drag: handler.begin?.({...point, moved: false})};
            }
        },
        /** `moves` lists `[id, point]` for each finger that moved. */
        move(moves) {
            const before = single ? fingers.get(single.id) : pinch();
            moves.forEach(([id, point]) => fingers.has(id) && fingers.set(id, point));
            const now = single ? fingers.get(single.id) : pinch();
            if (single && now !== before) {
                single.moved ||= gap(now, single.start) > SLOP;
                if (single.drag) {
                    single.drag.move?.({...now, moved: single.moved});
                } else if (single.moved) {
                    view.orbit(now.x - before.x, now.y - before.y);
                }
            } else if (!single && now) {
                const slide = [now.x - before.x, now.y - before.y];
                if (fingers.size > 2 || !handlers[0]?.slide?.(...slide)) {
                    view.pan(...slide);
                }
                view.zoom(now.spread / before.spread);
            }
        },
        up(id, point) {
            fingers.delete(id);
            if (single?.id === id) {
                const {drag, handler, moved} = single;
                single = null;
                drag?.end?.({...point, moved});
                if (!moved) {
                    tap(handler, point);
                }
            }
        },
        cancel() {
            fingers.clear();
            cancelSingle();
        },
    };
}
