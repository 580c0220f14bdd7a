import Merge from 'lucide-react-native/icons/merge';
import {countOf} from 'core/numbers';
import {Button, Column, Row, Text, useTextRoom} from 'app/components';

const ROOM_FOR_THREE = 520;

/** What a merge would decide, in one line, since MergeNotes may be scrolled out of sight. */
function mergeWords({mine, other, merge: {clashes, rescued}}) {
    if (clashes.length > 0) {
        return `Both changed ${countOf(clashes.length, 'thing')}. In a merge, mine wins.`;
    }
    if (rescued.length > 0) {
        return `Merging undoes ${countOf(rescued.length, 'deletion')}.`;
    }
    const count = mine.changes.length + other.changes.length;
    return count > 2 ? `Merging keeps all ${count} changes.` : 'Merging keeps every change.';
}

export function ConflictChoices({conflict, chosen, onChoose}) {
    const inOneRow = useTextRoom() >= ROOM_FOR_THREE;
    const {mine, other, merge} = conflict;
    const canMerge = Boolean(merge) && !merge.refusal;
    const choosing = (choice) => ({busy: chosen === choice, disabled: Boolean(chosen), onPress: () => onChoose(choice)});
    const mergeButton = canMerge && <Button grow={inOneRow} icon={Merge} label="Merge both" {...choosing('merge')} />;
    return (
        <Column gap={8}>
            <Row>
                <Button grow variant={mine.deleted ? 'danger' : 'secondary'} label="Keep mine" {...choosing('keepMine')} />
                {inOneRow && mergeButton}
                <Button grow variant={other.deleted ? 'danger' : 'secondary'} label="Keep other" {...choosing('keepOther')} />
            </Row>
            {!inOneRow && mergeButton}
            {canMerge && (
                <Text variant="caption" tone={merge.clashes.length > 0 ? 'warning' : 'textMuted'} center>
                    {mergeWords(conflict)}
                </Text>
            )}
        </Column>
    );
}
