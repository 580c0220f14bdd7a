import BookOpen from 'lucide-react-native/icons/book-open';
import Box from 'lucide-react-native/icons/box';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import {StyleSheet, View} from 'react-native';
import {Button, Column, IconButton, Row, useLayout} from 'app/components';
import {useTheme} from 'app/theme';
import {Pill} from './Pill';
import {Scoreboard} from './Scoreboard';
import {usePlayState} from './usePlayState';

// Below this width, at the usual text size, the score and two worded buttons don't fit in a row.
const ROOMY = 375;

function PauseButton({play}) {
    const status = usePlayState(play, (state) => state.status);
    const isPaused = status === 'paused';
    return status === 'ended' ? null : (
        <IconButton
            variant="floating"
            filled
            icon={isPaused ? Play : Pause}
            label={isPaused ? 'Resume' : 'Pause'}
            tone={isPaused ? 'accent' : 'text'}
            onPress={() => play.setPaused(!isPaused)}
        />
    );
}

/** The top of Play: the score or the title, and the buttons. `play` is null while the scene loads. Without `onRestart` it is someone else's Play. */
export function PlayBar({play, scene, title, onRestart, onStop, buttons, notices, style}) {
    const {width} = useLayout();
    const {textScale} = useTheme();
    const isGame = Boolean(play?.scene.settings().counters.some(({shown}) => shown));
    const isInCharge = Boolean(play && onRestart);
    const wordsRestart = isInCharge && isGame && width >= ROOMY * textScale;
    return (
        <Row spread style={[styles.bar, style]}>
            <View style={styles.notices}>{notices}</View>
            {isGame ? <Scoreboard play={play} /> : <Pill icon={scene.count('steps') > 0 ? BookOpen : Box} text={title} lines={1} />}
            <Column gap={8} style={styles.buttons}>
                {(wordsRestart || onStop) && (
                    <Row>
                        {wordsRestart && <Button small variant="secondary" icon={RotateCcw} label="Restart" onPress={onRestart} />}
                        {onStop && <Button small variant="secondary" icon={Square} filledIcon label={onRestart ? 'Stop' : 'Leave'} onPress={() => onStop()} />}
                    </Row>
                )}
                {isInCharge && <PauseButton play={play} />}
                {isInCharge && !wordsRestart && <IconButton variant="floating" icon={RotateCcw} label="Restart" onPress={onRestart} />}
                {buttons}
            </Column>
        </Row>
    );
}

const styles = StyleSheet.create({
    bar: {alignItems: 'flex-start', pointerEvents: 'box-none'},
    notices: {position: 'absolute', zIndex: 1, top: 52, left: 0, right: 52, maxWidth: 400, pointerEvents: 'box-none'},
    buttons: {alignItems: 'flex-end', pointerEvents: 'box-none'},
});
