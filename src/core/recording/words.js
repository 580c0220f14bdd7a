import {shownCounters} from '../play/state.js';

/** What a video shows of Play's words: the `counters`, a `message`, and the story step's `title` and `caption`. */
export function wordsOf(play) {
    const {status, counters, message, ending, stepId} = play.state.get();
    const isOver = status === 'ended';
    const step = stepId && !isOver ? play.scene.get(stepId) : null;
    return {counters: shownCounters(play.scene, counters), message: isOver ? ending || 'Game over' : message, title: step?.title, caption: step?.caption};
}
