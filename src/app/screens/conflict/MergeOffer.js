import {StyleSheet} from 'react-native';
import Merge from 'lucide-react-native/icons/merge';
import {Button, Column, Divider, Notice, Row, Text} from 'app/components';

const MOST_NAMED = 12;

function asList(lines) {
    const rest = lines.length > MOST_NAMED ? [`and ${lines.length - MOST_NAMED} more`] : [];
    return [...lines.slice(0, MOST_NAMED).map((line) => line[0].toUpperCase() + line.slice(1)), ...rest].join('\n');
}

/** "Merge both", after what merging would decide. */
export function MergeOffer({merge: {refusal, clashes, rescued}, changeCount, busy, disabled, onMerge}) {
    if (refusal) {
        return <Notice message="These two can’t be merged" detail={`${refusal}.`} />;
    }
    return (
        <Column>
            <Row gap={12}>
                <Divider style={styles.rule} />
                <Text variant="section" tone="textMuted">
                    or
                </Text>
                <Divider style={styles.rule} />
            </Row>
            {clashes.length > 0 && <Notice tone="warning" message="Changed on both sides. In a merge, mine wins:" detail={asList(clashes)} />}
            {rescued.length > 0 && <Notice message="Deleted on one side and edited on the other. A merge keeps:" detail={asList(rescued)} />}
            <Button icon={Merge} label="Merge both" onPress={onMerge} {...{busy, disabled}} />
            {clashes.length + rescued.length === 0 && (
                <Text variant="label" weight={400} tone="textMuted" center>
                    {changeCount > 2 ? `Merging keeps all ${changeCount} changes. None of them overlap.` : 'Merging keeps every change. They don’t overlap.'}
                </Text>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({rule: {flex: 1}});
