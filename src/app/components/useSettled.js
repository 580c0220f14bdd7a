import {useEffect, useState} from 'react';

/** A value once it has stopped changing, such as a search that is being typed. */
export function useSettled(value, ms = 250) {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), ms);
        return () => clearTimeout(timer);
    }, [value, ms]);
    return settled;
}
