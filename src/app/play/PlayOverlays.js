import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from 'app/components';
import {ClearArea, useTouchHandler} from 'app/viewport';
import {hintOf} from 'core/play/hint';
import {createSignal} from 'core/signal';
import {webPanelsOf} from 'stage/browser/webPanels';
import {beginHandDrag} from 'stage/physics/handDrags';
import {ChartReadout} from './chart';
import {PlayNotes} from './PlayNotes';
import {StoryCard} from './story';
import {usePlayState} from './usePlayState';

// A tap this many points beside a small object still counts.
const TAP_REACH = 14;

// A phone in landscape has no height to spare, so the story stands beside the scene, at most this wide.
const STORY_BESIDE = 330;

const isTappable = ({physics}) => !physics?.invisible;

/** Takes the player's touches in one run of Play, and shows what it has to say. */
export function PlayOverlays({play, stage, onRestart}) {
    const {insets, short, width} = useLayout();
    const storyWidth = short ? Math.min(STORY_BESIDE, 0.45 * width) : width - insets.left - insets.right - 24;
    const [taps] = useState(createSignal);
    const [hint, setHint] = useState(() => hintOf(play.scene));
    const status = usePlayState(play, (state) => state.status);
    const hasManyCounters = play.scene.settings().counters.filter(({shown}) => shown).length > 2;
    const isPlaying = status === 'playing';

    useTouchHandler(stage, {
        begin(point) {
            const drag = isPlaying ? beginHandDrag(stage, play, point) : null;
            if (drag) {
                setHint('');
            }
            return drag;
        },
        tap({x, y}) {
            const objectId = stage.pick({x, y}, {reach: TAP_REACH, accept: isTappable})?.id;
            taps.emit({x, y, objectId});
            webPanelsOf(stage).tap(objectId);
            if (objectId && isPlaying) {
                setHint('');
                play.input({type: 'tap', objectId});
            }
        },
    });

    return (
        <>
            <ChartReadout {...{play, stage, taps}} />
            <View
                style={[
                    styles.room,
                    short && styles.sideBySide,
                    {paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: Math.max(insets.bottom, 12)},
                ]}>
                <ClearArea>
                    <PlayNotes {...{play, hint, onRestart}} />
                </ClearArea>
                {status !== 'ended' && play.scene.count('steps') > 0 && (
                    <View style={[styles.story, {width: storyWidth}, short && styles.beside, short && hasManyCounters && styles.belowCounters]}>
                        <StoryCard {...{play, stage}} width={storyWidth} />
                    </View>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    room: {flex: 1, pointerEvents: 'box-none'},
    sideBySide: {flexDirection: 'row-reverse'},
    story: {marginLeft: 12, justifyContent: 'flex-end', pointerEvents: 'box-none'},
    beside: {marginLeft: 16, paddingTop: 12},
    belowCounters: {paddingTop: 54},
});
