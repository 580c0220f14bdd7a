import {View} from 'react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import {moveStep, stepName} from 'core/story/steps';
import {Column, IconButton, Row, Text, Touchable} from 'app/components';
import {makeStyles} from 'app/theme';
import {useEditor} from '../hooks';

/** A step in the list. A tap shows it in the scene, and the one being shown can be moved. */
export function StepRow({step, index, steps, current, onPreview, onEdit}) {
    const styles = useStyles();
    const editor = useEditor();
    const name = stepName(step, index);
    const moveTo = (place) => () => editor.change(moveStep(editor.scene, step.id, place));
    return (
        <Row gap={0} style={[styles.row, current && styles.current]}>
            <Touchable label={`Show ${name}`} onPress={onPreview} style={styles.main}>
                <View style={[styles.number, current && styles.currentNumber]}>
                    <Text variant="label" weight={700} tone={current ? 'onHighlight' : 'text'}>
                        {index + 1}
                    </Text>
                </View>
                <Column gap={2} grow>
                    <Text weight={600} numberOfLines={1}>
                        {name}
                    </Text>
                    <Text variant="label" weight={400} tone="textMuted" numberOfLines={1}>
                        {step.seconds ? `${step.seconds} s · ` : ''}
                        {step.caption || 'No caption'}
                    </Text>
                </Column>
            </Touchable>
            {current && steps.length > 1 && (
                <>
                    <IconButton icon={ArrowUp} label="Move earlier" disabled={index === 0} onPress={moveTo(index - 1)} />
                    <IconButton icon={ArrowDown} label="Move later" disabled={index === steps.length - 1} onPress={moveTo(index + 1)} />
                </>
            )}
            <IconButton icon={Pencil} tone="textMuted" label={`Edit ${name}`} onPress={onEdit} />
        </Row>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    row: {borderRadius: radius.card},
    current: {backgroundColor: colors.surfaceAlt},
    main: {flex: 1, minHeight: 56, paddingVertical: 6, paddingLeft: 10, flexDirection: 'row', alignItems: 'center', gap: 12},
    number: {minWidth: 30, minHeight: 30, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceAlt},
    currentNumber: {backgroundColor: colors.highlight},
}));
