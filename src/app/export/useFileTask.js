import {useEffect, useRef, useState} from 'react';
import {isCancelled} from 'core/cancel';
import {useServices} from 'app/providers/ServicesProvider';

// The work runs on the thread that draws, so it rests this often to let the bar move and Cancel be heard.
const WORK_MS = 80;

/**
 * Runs one long job on a file at a time: `run(label, work)` calls `work({scratchPath, onProgress, signal})`.
 * `task` is `{label, progress}` meanwhile. Unmounting cancels it.
 */
export function useFileTask() {
    const {userId, ports} = useServices();
    const [{task, error}, setState] = useState({});
    const running = useRef(null);
    useEffect(() => () => running.current?.abort(), []);

    async function run(label, work) {
        if (running.current) {
            return;
        }
        running.current = new AbortController();
        const letSleep = ports.keepAwake();
        let restedAt = 0;
        async function onProgress(progress) {
            if (Date.now() - restedAt > WORK_MS) {
                setState({task: {label, progress}});
                await new Promise((resolve) => setTimeout(resolve));
                restedAt = Date.now();
            }
        }
        try {
            await onProgress(0);
            await work({scratchPath: `${userId}/incoming/${ports.newId()}`, onProgress, signal: running.current.signal});
            setState({});
        } catch (failure) {
            setState(isCancelled(failure) ? {} : {error: failure});
        } finally {
            letSleep();
            running.current = null;
        }
    }

    return {task, error, run, cancel: () => running.current?.abort(), dismiss: () => setState({})};
}
