const PIXELS_PER_WHEEL_UNIT = [1, 16, 400];
const ZOOM_PER_PIXEL = 0.0015;
// A trackpad pinch arrives as a wheel event with Ctrl held, in much smaller steps.
const PINCH_ZOOM_PER_PIXEL = 0.01;

/** Gives a mouse what two fingers do: the wheel zooms, and a right, middle or Shift drag pans. */
export const pointerExtras = {
    /**
     * @param {{current: HTMLElement}} viewRef
     * @param {{zoom: (factor: number) => void, pan: (dx: number, dy: number) => void}} camera a factor above 1 moves closer, as a pinch's scale does
     * @returns {() => void} detaches
     */
    attach(viewRef, {zoom, pan}) {
        const view = viewRef.current;
        const listening = new AbortController();
        const on = (type, listener) => view.addEventListener(type, listener, {capture: true, passive: false, signal: listening.signal});
        let last = null;

        on('wheel', (event) => {
            event.preventDefault();
            zoom(Math.exp(-event.deltaY * PIXELS_PER_WHEEL_UNIT[event.deltaMode] * (event.ctrlKey ? PINCH_ZOOM_PER_PIXEL : ZOOM_PER_PIXEL)));
        });
        on('contextmenu', (event) => event.preventDefault());
        on('pointerdown', (event) => {
            if (event.pointerType === 'mouse' && (event.button !== 0 || event.shiftKey)) {
                event.preventDefault();
                // The one-finger gestures must not see this drag.
                event.stopImmediatePropagation();
                view.setPointerCapture(event.pointerId);
                last = event;
            }
        });
        on('pointermove', (event) => {
            if (event.pointerId === last?.pointerId) {
                event.stopImmediatePropagation();
                pan(event.clientX - last.clientX, event.clientY - last.clientY);
                last = event;
            }
        });
        on('lostpointercapture', () => {
            last = null;
        });
        return () => listening.abort();
    },
};
