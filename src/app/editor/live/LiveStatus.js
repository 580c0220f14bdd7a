import {View} from 'react-native';
import {countOf} from 'core/numbers';
import {Row, Text} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';
import {useCramped} from './useCramped';
import {inSession, useLiveState} from './useLive';

export const STATUS_LOOKS = {
    live: {word: 'Live', tone: 'accent'},
    joining: {word: 'Joining', tone: 'warning'},
    reconnecting: {word: 'Not connected', tone: 'warning'},
    lost: {word: 'Not connected', tone: 'danger'},
    over: {word: 'Ended', tone: 'textMuted'},
};

function Badge({session}) {
    const styles = useStyles();
    const {colors} = useTheme();
    const status = useLiveState(session, 'status');
    const guests = useLiveState(session, 'participants').filter(({role}) => role !== 'host').length;
    const isCramped = useCramped();
    const {word, tone} = STATUS_LOOKS[status];
    return (
        <Row gap={5}>
            <View style={[styles.dot, {backgroundColor: colors[tone]}]} />
            <Text variant="caption" tone={tone} numberOfLines={1}>
                {status === 'live' && guests > 0 && !isCramped ? `${word} · ${countOf(guests, 'guest')}` : word}
            </Text>
        </Row>
    );
}

/** In a session the server saves the scene, so the session's state stands where the sync state would. */
export const LiveStatus = inSession(Badge, ({children}) => children);

const useStyles = makeStyles(({radius}) => ({dot: {width: 8, height: 8, borderRadius: radius.pill}}));
