import {useEffect, useMemo, useRef} from 'react';
import {ScrollView} from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {progressOf} from 'core/story/playSystem';
import {goToStepView} from 'stage/story/stepCamera';
import {Button, Column, Icon, Row, Text, Touchable, useAnnouncement, useLayout} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';
import {usePlayState} from '../usePlayState';
import {StepDots} from './StepDots';
import {useReadAloud} from './useReadAloud';

const CARD_WIDTH = 560;
// The margins and the worded read-aloud switch, in points, and an average letter, in ems.
const BESIDE_HEADING = 190;
const LETTER_WIDTH = 0.52;

function ReadAloudSwitch({on, iconOnly, onChange}) {
    const styles = useStyles();
    const tone = on ? 'onAccent' : 'accent';
    return (
        <Touchable role="switch" label="Read aloud" aria-checked={on} onPress={() => onChange(!on)} style={[styles.voice, on && styles.voiceOn]}>
            <Icon as={Volume2} size={18} tone={tone} />
            {!iconOnly && (
                <Text variant="label" tone={tone}>
                    Read aloud
                </Text>
            )}
        </Touchable>
    );
}

/** The story opens on its first view, and glides to each later one. */
function useStepView(stage, step) {
    const opened = useRef(false);
    useEffect(() => {
        goToStepView(stage.view, step, opened.current ? undefined : 0);
        opened.current = true;
    }, [stage, step]);
}

function StepCard({play, stage, progress: {step, index, count, onward}}) {
    const styles = useStyles();
    const {width, height} = useLayout();
    const {type} = useTheme();
    const isCramped = step.title.length * type.title.fontSize * LETTER_WIDTH > Math.min(width, CARD_WIDTH) - BESIDE_HEADING;
    const canStepBack = usePlayState(play, (state) => state.canStepBack);
    const [aloud, setAloud] = useReadAloud(play, step);
    useStepView(stage, step);
    useAnnouncement(!aloud && `Step ${index + 1} of ${count}. ${step.title}`);
    const send = (input) => () => play.input({type: input});
    return (
        <Column role="region" aria-label="Story" gap={8} style={styles.card}>
            <Row style={styles.top}>
                <Column gap={4} grow aria-live="polite">
                    <Text variant="section" tone="warning">
                        Step {index + 1} of {count}
                    </Text>
                    {Boolean(step.title) && (
                        <Text role="heading" variant="title">
                            {step.title}
                        </Text>
                    )}
                </Column>
                {Boolean(step.title || step.caption) && <ReadAloudSwitch iconOnly={isCramped} on={aloud} onChange={setAloud} />}
            </Row>
            {Boolean(step.caption) && (
                <ScrollView key={step.id} persistentScrollbar style={{maxHeight: height * 0.22}}>
                    <Text>{step.caption}</Text>
                </ScrollView>
            )}
            {count > 1 && (
                <Row style={styles.buttons}>
                    <Button variant="muted" label="Back" icon={ChevronLeft} disabled={!canStepBack} onPress={send('previousStep')} style={styles.iconFirst} />
                    <StepDots {...{index, count}} />
                    {onward === 'end' ? (
                        <Button variant="soft" label="Replay" icon={RotateCcw} onPress={send('firstStep')} style={styles.iconFirst} />
                    ) : (
                        <Button label="Next" iconAfter={ChevronRight} disabled={onward === 'wait'} onPress={send('nextStep')} style={styles.iconLast} />
                    )}
                </Row>
            )}
        </Column>
    );
}

/** The story's words and buttons in Play. Nothing, in a scene without steps. */
export function StoryCard({play, stage}) {
    const stepId = usePlayState(play, (state) => state.stepId);
    const progress = useMemo(() => progressOf(play.scene.all('steps'), stepId), [play, stepId]);
    return progress ? <StepCard {...{play, stage, progress}} /> : null;
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    card: {
        width: '100%',
        maxWidth: CARD_WIDTH,
        alignSelf: 'center',
        padding: 16,
        borderRadius: radius.toolbar,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    top: {alignItems: 'flex-start'},
    voice: {
        minHeight: target,
        paddingHorizontal: 13,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        borderRadius: radius.pill,
        backgroundColor: colors.accentSoft,
    },
    voiceOn: {backgroundColor: colors.accent},
    buttons: {marginTop: 6},
    iconFirst: {paddingLeft: 12, paddingRight: 18, gap: 6},
    iconLast: {paddingRight: 12, gap: 6},
}));
