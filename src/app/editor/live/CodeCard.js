import {useEffect, useState} from 'react';
import {View} from 'react-native';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import {invitationTo} from 'core/live/codes';
import {expiryOf} from 'core/live/wording';
import {Card, IconButton, Row, Section, Text, useToast} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {makeStyles} from 'app/theme';
import {useLiveState} from './useLive';

function useMinutelyNow() {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), 60000);
        return () => clearInterval(timer);
    }, []);
    return now;
}

export function CodeCard({session}) {
    const styles = useStyles();
    const {clipboard, sharing} = usePorts();
    const toast = useToast();
    const expiry = expiryOf(useLiveState(session, 'expiresAt'), useMinutelyNow());
    const {code, scene} = session;

    async function copy() {
        await clipboard.copy(code);
        toast.show('Code copied');
    }

    function share() {
        const {title} = scene.settings();
        return sharing.shareText({title, message: invitationTo(title, code)});
    }

    return (
        <Card style={styles.card}>
            <Section title="Session code" note={expiry}>
                <Row>
                    <Row grow gap={4} accessible role="img" aria-label={`Session code ${[...code].join(' ')}`}>
                        {[...code].map((character, index) => (
                            <View key={index} style={styles.box}>
                                <Text variant="title" style={styles.character}>
                                    {character}
                                </Text>
                            </View>
                        ))}
                    </Row>
                    <IconButton variant="soft" icon={Copy} label="Copy the code" onPress={() => copy().catch(toast.error)} />
                    <IconButton variant="soft" icon={Share} label="Share the code" onPress={() => share().catch(toast.error)} />
                </Row>
            </Section>
        </Card>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    card: {padding: 12, backgroundColor: colors.background},
    // Six of these fit a phone at no larger size.
    character: {fontSize: 22, lineHeight: 28},
    box: {
        flex: 1,
        maxWidth: 44,
        minHeight: 48,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.value,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
}));
