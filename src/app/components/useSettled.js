import {useEffect, useState} from 'react';

/** Long enough to skip the letters of a word typed at speed, and too short to feel like a wait. */
export const LOCAL_SEARCH_MS = 150;

/** A value once it has stopped changing, such as a search that is being typed. */
export function useSettled(value, ms = 250) {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), ms);
        return () => clearTimeout(timer);
    }, [value, ms]);
    return settled;
}
