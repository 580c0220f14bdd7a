import {memo, useCallback, useRef, useSyncExternalStore} from 'react';
import {ScrollView} from 'react-native';
import {formatCount} from 'core/numbers';
import {nameOf} from 'core/scene';
import {Row, Text} from 'app/components';
import {makeStyles} from 'app/theme';
import {useEditor, useEditorState} from '../hooks';

const TONES = {log: 'text', warning: 'warning', error: 'danger'};
const NO_LINES = [];
// A script may print in every frame, which is faster than anyone reads.
const REFRESH_MS = 200;
const NEAR_END = 24;

/** The `log` of the latest run, and whether it is showing. */
export function useConsole() {
    const {store} = useEditor();
    return {
        log: useEditorState((state) => state.scriptLog),
        isOpen: useEditorState((state) => Boolean(state.isConsoleOpen)),
        setOpen: (isConsoleOpen) => store.setState({isConsoleOpen}),
    };
}

function useLines(log) {
    const subscribe = useCallback(
        (notify) => {
            let timer = null;
            const refresh = () => {
                timer = null;
                notify();
            };
            const unsubscribe = log?.subscribe(() => (timer ??= setTimeout(refresh, REFRESH_MS)));
            return () => {
                unsubscribe?.();
                clearTimeout(timer);
            };
        },
        [log],
    );
    return useSyncExternalStore(subscribe, () => log?.lines() ?? NO_LINES);
}

const Line = memo(({name, level, text, count}) => {
    const styles = useStyles();
    return (
        <Row style={styles.line}>
            <Text selectable grow variant="code" tone={TONES[level]} style={styles.text}>
                {text}
            </Text>
            <Text variant="caption" weight={400} tone="textMuted" numberOfLines={1} style={styles.name}>
                {count > 1 ? `${formatCount(count)}× ${name}` : name}
            </Text>
        </Row>
    );
});

/** What scripts have printed. It follows the newest line until it is scrolled back. */
export function Console({log, style}) {
    const styles = useStyles();
    const {scene} = useEditor();
    const lines = useLines(log);
    const list = useRef(null);
    const reading = useRef({offset: 0, follows: true}).current;

    function onScroll({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) {
        const isAtEnd = contentOffset.y + layoutMeasurement.height > contentSize.height - NEAR_END;
        Object.assign(reading, {offset: contentOffset.y, follows: isAtEnd || (reading.follows && contentOffset.y >= reading.offset)});
    }

    return (
        <ScrollView
            ref={list}
            role="log"
            aria-label="Console"
            style={style}
            contentContainerStyle={styles.lines}
            scrollEventThrottle={100}
            onScroll={onScroll}
            onContentSizeChange={() => reading.follows && list.current?.scrollToEnd({animated: false})}>
            {lines.length === 0 && (
                <Text variant="label" weight={400} tone="textMuted">
                    {log ? 'No errors. ' : 'Nothing has run yet. '}What console.log prints shows here.
                </Text>
            )}
            {lines.map(({key, objectId, ...line}) => (
                <Line key={key} name={nameOf(scene.get(objectId) ?? {})} {...line} />
            ))}
        </ScrollView>
    );
}

const useStyles = makeStyles(({type}) => ({
    lines: {paddingHorizontal: 16, paddingTop: 2, paddingBottom: 12, gap: 6},
    line: {alignItems: 'flex-start'},
    text: {fontSize: type.caption.fontSize, lineHeight: type.caption.lineHeight},
    name: {maxWidth: '30%'},
}));
