import {View} from 'react-native';
import UsersRound from 'lucide-react-native/icons/users-round';
import {countOf} from 'core/numbers';
import {IconButton, Text} from 'app/components';
import {makeStyles} from 'app/theme';
import {useEditor} from '../hooks';
import {inSession, useLiveState} from './useLive';

/** Opens the code and the participants in one tap, and says how many they are. */
export const PeopleButton = inSession(function People({session}) {
    const styles = useStyles();
    const editor = useEditor();
    const count = useLiveState(session, 'participants').length;
    const isLive = useLiveState(session, 'status') === 'live';
    return (
        <View>
            <IconButton variant="floating" icon={UsersRound} label={countOf(count, 'participant')} onPress={() => editor.openPanel('live')} />
            {isLive && (
                <View aria-hidden style={styles.count}>
                    <Text variant="caption" weight={600} tone="onAccent" style={styles.digit}>
                        {count}
                    </Text>
                </View>
            )}
        </View>
    );
});

const useStyles = makeStyles(({colors, radius}) => ({
    digit: {fontSize: 12, lineHeight: 16},
    count: {
        position: 'absolute',
        top: -4,
        right: -4,
        width: 20,
        height: 20,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: colors.accent,
        pointerEvents: 'none',
    },
}));
