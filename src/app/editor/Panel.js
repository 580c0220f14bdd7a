import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Layers from 'lucide-react-native/icons/layers';
import {countOf} from 'core/numbers';
import {nameOf} from 'core/scene';
import {Button, SheetContent, Text, useLatest, useLayout} from 'app/components';
import {makeStyles} from 'app/theme';
import {useEditor} from './hooks';
import {useObjectChooser} from './select/useObjectChooser';

const SWIPE = 24;

/** "Ball", or "3 objects". */
export const selectionLabel = (objects) => (objects.length === 1 ? nameOf(objects[0]) : countOf(objects.length, 'object'));

function Grabber({onSwipe}) {
    const styles = useStyles();
    const latest = useLatest(onSwipe);
    const gesture = useMemo(
        () =>
            Gesture.Pan()
                .runOnJS(true)
                .onEnd(({translationY}) => Math.abs(translationY) > SWIPE && latest.current(translationY < 0)),
        [latest],
    );
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.grabArea}>
                <View style={styles.grabber} />
            </View>
        </GestureDetector>
    );
}

/**
 * A tool's panel: a sheet that leaves the scene in sight on a phone, and a column at the side of a wide screen.
 * It takes SheetContent's props; with `scroll={false}` it has its full height, for a list that scrolls itself.
 * A `tall` one starts raised.
 */
export function Panel({onClose, tall = false, ...content}) {
    const styles = useStyles();
    const {closePanel} = useEditor();
    const {wide, insets, height} = useLayout();
    const [raised, setRaised] = useState(tall);
    const close = onClose ?? closePanel;
    const most = height * (raised ? 0.72 : 0.5);
    const size = wide ? {width: 320 + insets.right, paddingRight: insets.right} : {[content.scroll === false ? 'height' : 'maxHeight']: most};
    return (
        <View role="region" aria-label={content.title} style={[wide ? styles.dock : styles.sheet, size, {paddingBottom: Math.max(0, insets.bottom - 12)}]}>
            <SheetContent gap={8} {...content} onClose={close} />
            {!wide && <Grabber onSwipe={(up) => (up || raised ? setRaised(up) : close())} />}
        </View>
    );
}

/** What a panel that works on objects shows while none is selected. */
export function NothingSelected({title, message}) {
    const editor = useEditor();
    const chooseObject = useObjectChooser();
    async function choose() {
        const id = await chooseObject({title: 'Choose an object'});
        editor.select(id ? [id] : []);
    }
    return (
        <Panel title={title} gap={12}>
            <Text tone="textMuted">{message}</Text>
            {editor.scene.count('objects') > 0 ? (
                <Button variant="muted" icon={Layers} label="Choose from the list" onPress={choose} />
            ) : (
                <Button variant="muted" label="Add something first" onPress={() => editor.openPanel('add')} />
            )}
        </Panel>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    sheet: {flexShrink: 1, paddingTop: 12, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, backgroundColor: colors.surface},
    dock: {paddingTop: 6, borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
    grabArea: {position: 'absolute', top: 0, left: '38%', right: '38%', height: 32, paddingTop: 8, alignItems: 'center'},
    grabber: {width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.outline},
}));
