import {useImperativeHandle, useRef} from 'react';
import {Platform, ScrollView, TextInput} from 'react-native';

// Room under a field for its error.
const MARGIN = 32;

/** A scrolling column that keeps the focused field in sight when the keyboard shrinks it. Only iOS doesn't by itself. */
export function FormScroll({ref, ...props}) {
    const scroller = useRef(null);
    const offset = useRef(0);
    useImperativeHandle(ref, () => scroller.current);

    function showField({nativeEvent: {layout}}) {
        function scrollUnder(_x, top, _width, height) {
            const y = Math.min(top, top + height + MARGIN - layout.height);
            if (y > offset.current) {
                scroller.current?.scrollTo({y});
            }
        }
        const content = scroller.current?.getInnerViewRef();
        if (content) {
            // Measuring fails for a field that is somewhere else.
            TextInput.State.currentlyFocusedInput()?.measureLayout(content, scrollUnder, () => {});
        }
    }

    const following = Platform.OS === 'ios' && {onLayout: showField, onScroll: ({nativeEvent}) => (offset.current = nativeEvent.contentOffset.y)};
    return <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} {...following} {...props} />;
}
