import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {SheetContent, useLatest, useLayout} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';
import {useEditor} from './hooks';
import {Tray} from './Tray';

const SWIPE = 24;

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
    const {textScale} = useTheme();
    const [raised, setRaised] = useState(tall);
    const close = onClose ?? closePanel;
    const most = height * (raised ? 0.72 : 0.3 + 0.2 * Math.max(1, textScale));
    return (
        <Tray
            label={content.title}
            style={[wide ? styles.docked : styles.underGrabber, {paddingBottom: Math.max(0, insets.bottom - 12)}]}
            sheetStyle={content.scroll === false ? {height: most} : {maxHeight: most}}>
            <SheetContent gap={8} {...content} onClose={close} />
            {!wide && <Grabber onSwipe={(up) => (up || raised ? setRaised(up) : close())} />}
        </Tray>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    docked: {paddingTop: 6},
    underGrabber: {paddingTop: 12},
    grabArea: {position: 'absolute', top: 0, left: '38%', right: '38%', height: 32, paddingTop: 8, alignItems: 'center'},
    grabber: {width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.outline},
}));
