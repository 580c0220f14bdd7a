import {useEffect} from 'react';
import {useLatest} from 'app/components';

/** While `active`, one-finger touches on the stage go to this handler. stage/touchRouter describes it. */
export function useTouchHandler(stage, handler, active = true) {
    const latest = useLatest(handler);
    useEffect(() => {
        const forwarding = {
            begin: (point) => latest.current.begin?.(point),
            tap: (point) => latest.current.tap?.(point),
            doubleTap: (point) => (latest.current.doubleTap ?? latest.current.tap)?.(point),
            slide: (dx, dy) => latest.current.slide?.(dx, dy),
        };
        return active ? stage.touch.push(forwarding) : undefined;
    }, [stage, latest, active]);
}
