import Ban from 'lucide-react-native/icons/ban';
import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {Card, ListRow, Section} from 'app/components';
import {useSession} from 'app/store/session';

export function DiscoverySettings({onOpenPublished, onOpenBlocked, onOpenModeration}) {
    const {user} = useSession();
    return (
        <Section title="Discovery">
            <Card rows>
                <ListRow chevron icon={Globe} label="Published scenes" onPress={onOpenPublished} />
                <ListRow chevron icon={Ban} label="Blocked authors" onPress={onOpenBlocked} />
                {user?.role === 'moderator' && <ListRow chevron icon={ShieldCheck} label="Moderation" onPress={onOpenModeration} />}
            </Card>
        </Section>
    );
}
