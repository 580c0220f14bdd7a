import {useMemo, useState} from 'react';
import {ScrollView, View} from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {progressOf} from 'core/story/playSystem';
import {Button, Column, Icon, IconButton, Row, Text, Touchable, useAnnouncement, useLayout} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';
import {usePlayState} from '../usePlayState';
import {StepDots} from './StepDots';
import {useReadAloud} from './useReadAloud';
import {useStepView} from './useStepView';

const CARD_WIDTH = 560;
// The share of the screen's height that the card may cover.
const MOST_HEIGHT = 0.45;

// In a narrower card, at the usual text size, these buttons keep only their icons.
const ROOM_FOR = {readAloud: 330, back: 260};

function ReadAloudSwitch({on, iconOnly, onChange}) {
    const styles = useStyles();
    const tone = on ? 'onAccent' : 'accent';
    return (
        <Touchable role="switch" label="Read aloud" aria-checked={on} onPress={() => onChange(!on)} style={styles.voiceTarget}>
            <View style={[styles.voice, on && styles.voiceOn]}>
                <Icon as={Volume2} size={18} tone={tone} />
                {!iconOnly && (
                    <Text variant="label" tone={tone}>
                        Read aloud
                    </Text>
                )}
            </View>
        </Touchable>
    );
}

function StepCard({play, stage, width, progress: {step, index, count, onward}}) {
    const styles = useStyles();
    const {height, short} = useLayout();
    const room = Math.min(width, CARD_WIDTH) / useTheme().textScale;
    const canStepBack = usePlayState(play, (state) => state.canStepBack);
    const [aloud, setAloud] = useReadAloud(play, step);
    const [foldedStep, setFoldedStep] = useState(null);
    useStepView(stage, step);
    useAnnouncement(!aloud && `Step ${index + 1} of ${count}. ${step.title}`);
    const send = (input) => () => play.input({type: input});
    const hasWords = Boolean(step.title || step.caption);
    const folded = foldedStep === step;
    const back = {variant: 'muted', label: 'Back', icon: ChevronLeft, disabled: !canStepBack, onPress: send('previousStep')};
    return (
        <Column role="region" aria-label="Story" gap={0} style={[styles.card, !short && {maxHeight: MOST_HEIGHT * height}]}>
            <Row gap={0} style={styles.top}>
                <Text variant="section" tone="warning" aria-live="polite" grow>
                    Step {index + 1} of {count}
                </Text>
                {hasWords && <ReadAloudSwitch iconOnly={room < ROOM_FOR.readAloud} on={aloud} onChange={setAloud} />}
                {hasWords && (
                    <IconButton
                        icon={folded ? ChevronUp : ChevronDown}
                        tone="textMuted"
                        label={folded ? 'Show the words' : 'Hide the words'}
                        onPress={() => setFoldedStep(folded ? null : step)}
                    />
                )}
            </Row>
            {hasWords && !folded && (
                <ScrollView key={step.id} persistentScrollbar contentContainerStyle={styles.words}>
                    {Boolean(step.title) && (
                        <Text role="heading" variant={room < ROOM_FOR.readAloud ? 'heading' : 'title'}>
                            {step.title}
                        </Text>
                    )}
                    {Boolean(step.caption) && <Text>{step.caption}</Text>}
                </ScrollView>
            )}
            {count > 1 && (
                <Row style={styles.buttons}>
                    {room < ROOM_FOR.back ? <IconButton {...back} /> : <Button {...back} style={styles.iconFirst} />}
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

/** The story's words and buttons in Play, in a place that is `width` wide. Nothing, in a scene without steps. */
export function StoryCard({play, stage, width}) {
    const stepId = usePlayState(play, (state) => state.stepId);
    const progress = useMemo(() => progressOf(play.scene.all('steps'), stepId), [play, stepId]);
    return progress ? <StepCard {...{play, stage, width, progress}} /> : null;
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    card: {
        width: '100%',
        maxWidth: CARD_WIDTH,
        alignSelf: 'center',
        flexShrink: 1,
        padding: 16,
        paddingTop: 6,
        borderRadius: radius.toolbar,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    top: {minHeight: target, marginRight: -12},
    words: {gap: 6},
    voiceTarget: {minHeight: target, justifyContent: 'center'},
    voice: {
        minHeight: 32,
        paddingHorizontal: 13,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        borderRadius: radius.pill,
        backgroundColor: colors.accentSoft,
    },
    voiceOn: {backgroundColor: colors.accent},
    buttons: {marginTop: 12},
    iconFirst: {paddingLeft: 12, paddingRight: 18, gap: 6},
    iconLast: {paddingRight: 12, gap: 6},
}));
