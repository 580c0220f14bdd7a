import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {Button, Card, Column, Row, Status, Text, Touchable, useAction, useDialogs, useToast} from 'app/components';
import {ScenePicture} from 'app/components/ScenePicture';
import {usePorts} from 'app/providers/PortsProvider';
import {makeStyles} from 'app/theme';
import {useDiscoveryCache} from './queries';
import {reportReasons} from './reportReasons';
import {useCoverUri} from './useCoverUri';

const HIDDEN = {icon: EyeOff, tone: 'warning', words: 'Hidden'};
const VISIBLE = {icon: Eye, words: 'Still visible'};
const REMOVAL = {message: 'Its listing and link stop working, and its author can’t publish this scene again.', confirmLabel: 'Remove', destructive: true};

export function ReportedScene({publication, onOpen}) {
    const {id, title, author, status, reports} = publication;
    const styles = useStyles();
    const {api} = usePorts();
    const dialogs = useDialogs();
    const toast = useToast();
    const cache = useDiscoveryCache();
    const hidden = status === 'hidden';
    const decide = useAction(async (decision) => {
        if (decision === 'restore' || (await dialogs.confirm({title: `Remove “${title}”?`, ...REMOVAL}))) {
            await api.post(`/moderation/${id}`, {decision}).finally(cache.reload);
            toast.show(decision === 'restore' ? `${hidden ? 'Restored' : 'Kept'} “${title}”` : `Removed “${title}”`);
        }
    });

    const standing = hidden ? HIDDEN : VISIBLE;

    return (
        <Card role="listitem">
            <Touchable label={title} accessibilityHint={`${author.displayName}. ${standing.words}`} onPress={() => onOpen(id)} style={styles.summary}>
                <ScenePicture uri={useCoverUri(publication)} style={styles.cover} />
                <Column gap={3} grow>
                    <Text weight={600} numberOfLines={2}>
                        {title}
                    </Text>
                    <Text variant="label" weight={400} tone="textMuted" numberOfLines={1}>
                        {author.displayName}
                    </Text>
                    <Status {...standing} />
                </Column>
            </Touchable>
            <Row wrap gap={6} role="group" aria-label="Reports">
                {reportReasons
                    .filter(({value}) => reports[value])
                    .map(({value, icon, label}) => (
                        <Status key={value} icon={icon} words={`${label} ${reports[value]}`} tone="text" style={styles.reason} />
                    ))}
            </Row>
            <Row>
                <Button small grow variant="soft" label={hidden ? 'Restore' : 'Keep'} disabled={decide.busy} onPress={() => decide.run('restore')} />
                <Button small grow variant="danger" label="Remove" disabled={decide.busy} onPress={() => decide.run('remove')} />
            </Row>
        </Card>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    summary: {flexDirection: 'row', alignItems: 'center', gap: 12},
    cover: {width: 104, borderRadius: radius.field},
    reason: {paddingHorizontal: 8, paddingVertical: 5, borderRadius: radius.value, backgroundColor: colors.surfaceAlt},
}));
