import {createSignal} from '../../signal.js';

const KEPT_LINES = 200;

/**
 * The console of one run: its latest lines, as `{key, level, objectId, text, count}`. `level` is 'log', 'warning' or 'error'.
 * Listeners hear of new lines once a frame, at `flush`.
 */
export function createLog() {
    const changed = createSignal();
    const lines = [];
    let shown = [];
    let made = 0;
    let isStale = false;
    return {
        add(line) {
            const last = lines[lines.length - 1];
            const repeats = last?.text === line.text && last.level === line.level && last.objectId === line.objectId;
            lines.push(repeats ? {...lines.pop(), count: last.count + 1} : {...line, key: made++, count: 1});
            lines.splice(0, Math.max(0, lines.length - KEPT_LINES));
            isStale = true;
        },
        flush() {
            if (isStale) {
                isStale = false;
                shown = [...lines];
                changed.emit();
            }
        },
        lines: () => shown,
        subscribe: changed.on,
    };
}
