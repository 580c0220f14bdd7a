import {useEffect, useRef} from 'react';
import {holdStepView} from 'stage/story/stepCamera';

/** The story opens on its first view, and glides to each later one. */
export function useStepView(stage, step) {
    const opened = useRef(false);
    useEffect(() => {
        const seconds = opened.current ? undefined : 0;
        opened.current = true;
        return holdStepView(stage.view, step, seconds);
    }, [stage, step]);
}
