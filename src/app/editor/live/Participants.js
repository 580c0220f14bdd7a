import {View} from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {activityOf} from 'core/live/wording';
import {Avatar, Column, Icon, Row, Text, Touchable, useDialogs} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';
import {useScene} from '../hooks';
import {useCramped} from './useCramped';
import {useHosting} from './useHosting';
import {useLiveState} from './useLive';

const ROLES = {
    host: {label: 'Host', icon: Crown},
    edit: {label: 'Can edit', icon: Pencil, hint: 'Adds, changes and removes things'},
    view: {label: 'Can view', icon: Eye, hint: 'Looks around and joins in Play'},
};

function RoleBadge({role, opens}) {
    const styles = useStyles();
    const isCramped = useCramped();
    const tone = role === 'host' ? 'onHighlight' : 'text';
    const {label, icon} = ROLES[role];
    return (
        <Row gap={5} accessible={!opens} role="img" aria-label={label} style={[styles.badge, opens && styles.opener, role === 'host' && styles.host]}>
            <Icon as={icon} size={isCramped ? 18 : 14} tone={tone} />
            {!isCramped && (
                <Text variant={opens ? 'label' : 'caption'} weight={role === 'host' ? 600 : 500} tone={tone}>
                    {label}
                </Text>
            )}
            {opens && <Icon as={ChevronDown} size={14} />}
        </Row>
    );
}

function RoleMenu({session, guest}) {
    const styles = useStyles();
    const dialogs = useDialogs();
    const {setRole, remove} = useHosting();
    const options = [
        ...['edit', 'view'].map((role) => ({...ROLES[role], selected: role === guest.role, onPress: () => setRole(session, guest, role)})),
        {label: 'Remove from session', icon: UserRoundX, tone: 'danger', onPress: () => remove(session, guest)},
    ];
    return (
        <Touchable
            label={`${guest.displayName}: ${ROLES[guest.role].label}`}
            onPress={() => dialogs.choose({title: guest.displayName, options})}
            style={styles.menu}>
            <RoleBadge opens role={guest.role} />
        </Touchable>
    );
}

export function Participants({session}) {
    const styles = useStyles();
    const {people} = useTheme();
    const scene = useScene();
    const presences = useLiveState(session, 'presences');
    const ownId = useLiveState(session, 'userId');
    const isHost = useLiveState(session, 'role') === 'host';
    const participants = [...useLiveState(session, 'participants')].sort((a, b) => a.color - b.color);
    return (
        <View role="list" aria-label="Participants">
            {participants.map((person, index) => (
                <Row key={person.userId} role="listitem" gap={12}>
                    <Avatar name={person.displayName} color={people[person.color]} />
                    <Row grow style={[styles.person, index > 0 && styles.lined]}>
                        <Column grow gap={0}>
                            <Text variant="button" numberOfLines={1}>
                                {person.displayName}
                            </Text>
                            <Text variant="caption" tone="textMuted" numberOfLines={1}>
                                {person.userId === ownId ? 'You' : activityOf(scene, presences[person.userId])}
                            </Text>
                        </Column>
                        {isHost && person.role !== 'host' ? <RoleMenu session={session} guest={person} /> : <RoleBadge role={person.role} />}
                    </Row>
                </Row>
            ))}
        </View>
    );
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    person: {minHeight: 52, paddingVertical: 6},
    lined: {borderTopWidth: 1, borderColor: colors.border},
    menu: {minHeight: target, justifyContent: 'center'},
    badge: {paddingVertical: 4, paddingHorizontal: 8, borderRadius: radius.pill, backgroundColor: colors.surfaceAlt},
    opener: {minHeight: 32, paddingHorizontal: 12, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
    host: {backgroundColor: colors.highlight},
}));
