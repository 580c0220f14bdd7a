import {useRef, useState} from 'react';

/** Follows a ScrollView along 'x' or 'y': how far it is scrolled and how much it shows. `props` go on it. */
export function useScrollAxis(axis) {
    const view = useRef(null);
    const [offset, setOffset] = useState(0);
    const [size, setSize] = useState(0);
    return {
        offset,
        size,
        /** Scrolls no further than it must to show what lies between two places. */
        reveal(from, to) {
            const wanted = Math.max(0, Math.min(from, Math.max(offset, to - size)));
            if (size > 0 && wanted !== offset) {
                view.current.scrollTo({[axis]: wanted, animated: false});
            }
        },
        props: {
            ref: view,
            horizontal: axis === 'x',
            keyboardShouldPersistTaps: 'always',
            scrollEventThrottle: 32,
            onScroll: ({nativeEvent}) => setOffset(nativeEvent.contentOffset[axis]),
            onLayout: ({nativeEvent}) => setSize(nativeEvent.layout[axis === 'x' ? 'width' : 'height']),
        },
    };
}
