import {useEffect} from 'react';
import {format} from 'date-fns/format';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import {Avatar, Card, Column, ListRow, Row, Screen, Section, Text} from 'app/components';
import {useSession} from 'app/store/session';
import {DiscoverySettings} from '../discovery/DiscoverySettings';
import {StorageSettings} from '../storage/StorageSettings';
import {AppearanceSection} from './AppearanceSection';
import {DevicesSection} from './DevicesSection';
import {useSignOut} from './useSignOut';

function Profile({user}) {
    return (
        <Row gap={16}>
            <Avatar name={user.displayName} size={64} />
            <Column gap={2} grow>
                <Text variant="title" numberOfLines={2}>
                    {user.displayName}
                </Text>
                <Text variant="label" weight={400} tone="textMuted">
                    {user.email}
                </Text>
                <Text variant="label" weight={400} tone="textMuted">
                    Joined {format(user.createdAt, 'MMMM yyyy')}
                </Text>
            </Column>
        </Row>
    );
}

/** `onOpen` takes the name of the screen to show. */
export function SettingsScreen({backLabel, onOpen, onBack}) {
    const {user, refreshUser} = useSession();
    const signOut = useSignOut();
    const opener = (name) => () => onOpen(name);
    useEffect(() => {
        refreshUser();
    }, [refreshUser]);

    return (
        <Screen scroll title="Settings" {...{backLabel, onBack}}>
            <Column gap={24}>
                <Profile user={user} />
                <Section title="Account">
                    <Card rows>
                        <ListRow icon={UserRound} label="Display name" detail={user.displayName} chevron onPress={opener('DisplayName')} />
                        <ListRow icon={KeyRound} label="Change password" chevron onPress={opener('ChangePassword')} />
                    </Card>
                </Section>
                <DevicesSection />
                <StorageSettings onOpen={opener('Storage')} onOpenDeleted={opener('RecentlyDeleted')} />
                <AppearanceSection />
                <DiscoverySettings onOpenPublished={opener('Published')} onOpenBlocked={opener('Blocked')} onOpenModeration={opener('Moderation')} />
                <Card rows>
                    <ListRow icon={LogOut} label="Sign out" onPress={signOut} />
                    <ListRow icon={Trash} tone="danger" label="Delete account" chevron onPress={opener('DeleteAccount')} />
                </Card>
            </Column>
        </Screen>
    );
}
