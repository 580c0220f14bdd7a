import {useEffect, useRef, useState} from 'react';

/**
 * Opens something that has a `close()`, and closes it when `open` changes or the component goes. `open` must keep its
 * identity between renders, and may be null. Gives `{value, error, retry}`; both are unset while it opens.
 */
export function useOpened(open) {
    const [outcome, setOutcome] = useState({});
    const [attempt, setAttempt] = useState(0);
    const closed = useRef(Promise.resolve());

    useEffect(() => {
        if (!open) {
            return undefined;
        }
        let wanted = true;
        // The last one closes first, because both may use one database.
        const opening = closed.current.then(open).then(
            (value) => ({value}),
            (error) => ({error}),
        );
        opening.then((result) => wanted && setOutcome({...result, open, attempt}));
        return () => {
            wanted = false;
            closed.current = opening.then(({value}) => value?.close()).catch(console.error);
        };
    }, [open, attempt]);

    const {value, error} = outcome.open === open && outcome.attempt === attempt ? outcome : {};
    return {value, error, retry: () => setAttempt(attempt + 1)};
}
