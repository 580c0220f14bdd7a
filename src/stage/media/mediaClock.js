import {createSignal} from 'core/signal';
import {perStage} from './perStage';

/** The time that a stage's clips and animations run by. Pausing it pauses the videos too. */
export const mediaClockOf = perStage((stage) => {
    const changed = createSignal();
    let pausedAt = null;
    let lost = 0;
    return {
        isPaused: () => pausedAt !== null,
        seconds: () => (pausedAt ?? stage.seconds) - lost,
        onChange: changed.on,
        setPaused(paused) {
            if (paused !== (pausedAt !== null)) {
                lost += stage.seconds - (pausedAt ?? stage.seconds);
                pausedAt = paused ? stage.seconds : null;
                changed.emit(paused);
                stage.invalidate();
            }
        },
    };
});
