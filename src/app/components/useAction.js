import {useRef, useState} from 'react';
import {useToast} from './overlays/useToast';

/** Work that a tap starts, as `{run, busy, input}`. Taps that come while it runs do nothing, and a failure shows as a toast. */
export function useAction(work) {
    const toast = useToast();
    const running = useRef(false);
    const [state, setState] = useState({busy: false});

    async function run(input) {
        if (running.current) {
            return;
        }
        running.current = true;
        setState({busy: true, input});
        try {
            await work(input);
        } catch (error) {
            toast.error(error);
        }
        running.current = false;
        setState({busy: false});
    }

    return {run, ...state};
}
