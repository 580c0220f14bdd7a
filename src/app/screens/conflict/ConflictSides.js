import {StyleSheet} from 'react-native';
import {HISTORY_DAYS} from 'core/sync/wire';
import {Column, Text, useLayout, useTextRoom} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {MergeNotes} from './MergeNotes';
import {SideCard} from './SideCard';

const ROOM_FOR_BOTH = 290;

function storyOf({title, mine, other}, here, there) {
    if (other.deleted) {
        return ['Deleted there, edited here', `The scene “${title}” was deleted on ${there}, but changed on ${here}.`];
    }
    if (mine.deleted) {
        return ['Deleted here, edited there', `The scene “${title}” was deleted on ${here}, but changed on ${there}.`];
    }
    return ['Edited in two places', `The scene “${title}” changed on ${here} and on ${there}.`];
}

export function ConflictSides({conflict, pictures}) {
    const {kind} = usePorts().deviceInfo;
    const {wide} = useLayout();
    const beside = useTextRoom() >= ROOM_FOR_BOTH;
    const {mine, other, merge} = conflict;
    const [headline, story] = storyOf(conflict, `this ${kind}`, other.device?.name ?? 'another device');
    const sides = [
        {title: 'Mine', side: mine, device: {kind, name: `This ${kind}`}},
        {title: 'Other', side: other, device: other.device ?? {name: 'Another device'}},
    ];
    return (
        <Column>
            <Column gap={4}>
                <Text role="heading" variant="title">
                    {headline}
                </Text>
                <Text tone="textMuted">{`${story} Choose what to keep.`}</Text>
            </Column>
            <Column style={beside && styles.beside}>
                {sides.map((card) => (
                    <Column key={card.title} grow={beside}>
                        <SideCard pictures={pictures} broad={wide || !beside} {...card} />
                    </Column>
                ))}
            </Column>
            {merge && <MergeNotes merge={merge} />}
            <Text variant="label" weight={400} tone="textMuted" center>
                {merge
                    ? `What you don’t keep stays in History for ${HISTORY_DAYS} days.`
                    : `If the scene goes, its edits stay in Recently deleted for ${HISTORY_DAYS} days.`}
            </Text>
        </Column>
    );
}

const styles = StyleSheet.create({beside: {flexDirection: 'row'}});
