const DRAG_SLOP = 6;
const AXES = {
    x: {overflow: 'overflowX', content: 'scrollWidth', size: 'clientWidth', offset: 'scrollLeft', pointer: 'clientX', touchAction: /auto|manipulation|pan-x/},
    y: {overflow: 'overflowY', content: 'scrollHeight', size: 'clientHeight', offset: 'scrollTop', pointer: 'clientY', touchAction: /auto|manipulation|pan-y/},
};

// The view that a finger put on `target` would scroll along this axis.
function scrollerOf(target, axis) {
    for (let element = target; element; element = element.parentElement) {
        const style = getComputedStyle(element);
        if (!axis.touchAction.test(style.touchAction)) {
            return null;
        }
        if (/auto|scroll/.test(style[axis.overflow]) && element[axis.content] > element[axis.size]) {
            return element;
        }
    }
    return null;
}

function followDrag(down) {
    const listening = new AbortController();
    const on = (type, listener) => window.addEventListener(type, listener, {capture: true, signal: listening.signal});
    let drag = null;

    on('pointermove', (move) => {
        const [across, along] = [AXES.x, AXES.y].map(({pointer}) => Math.abs(move[pointer] - down[pointer]));
        if (!drag && Math.max(across, along) > DRAG_SLOP) {
            const axis = across > along ? AXES.x : AXES.y;
            const scroller = scrollerOf(down.target, axis);
            drag = {axis, scroller, start: scroller?.[axis.offset]};
        }
        if (drag?.scroller && move.buttons) {
            drag.scroller[drag.axis.offset] = drag.start + down[drag.axis.pointer] - move[drag.axis.pointer];
        }
    });
    on('click', (click) => drag?.scroller && click.stopPropagation());
    // The click that ends a scroll comes just after the button lifts.
    ['pointerup', 'pointercancel'].forEach((type) => on(type, () => setTimeout(() => listening.abort())));
}

/** Lets a mouse drag any scroll view as a finger would, and a plain wheel move a sideways one. */
export function enableMouseScrolling() {
    window.addEventListener(
        'pointerdown',
        (event) => {
            if (event.pointerType === 'mouse' && event.button === 0 && !event.target.closest('input, textarea')) {
                followDrag(event);
            }
        },
        {capture: true},
    );
    window.addEventListener(
        'wheel',
        ({target, deltaX, deltaY}) => {
            if (deltaX === 0 && !scrollerOf(target, AXES.y)) {
                scrollerOf(target, AXES.x)?.scrollBy({left: deltaY});
            }
        },
        {capture: true, passive: true},
    );
}
