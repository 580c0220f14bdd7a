import {useState} from 'react';
import {View} from 'react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {IconButton, useAppActive, useReduceMotion, useToast} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {makeStyles} from 'app/theme';

const PLAY = {icon: Play, label: 'Play the video'};
const PAUSE = {icon: Pause, label: 'Pause the video'};

/** The largest rounded frame of that shape that fits the room it is given. */
export function VideoFrame({aspect, children}) {
    const styles = useStyles();
    const [room, setRoom] = useState(null);
    const width = room && Math.floor(Math.min(room.width, room.height * aspect));
    return (
        <View style={styles.room} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
            {room && <View style={[styles.frame, {width, height: Math.round(width / aspect)}]}>{children}</View>}
        </View>
    );
}

export function VideoPreview({uri}) {
    const styles = useStyles();
    const {VideoView} = usePorts();
    const toast = useToast();
    const isInFront = useAppActive();
    const reduceMotion = useReduceMotion();
    const [chosen, setPaused] = useState(null);
    const paused = chosen ?? reduceMotion;
    const explain = () => toast.show('The preview can’t play', {tone: 'warning', detail: 'You can still save or share the video.'});
    return (
        <>
            <VideoView uri={uri} loop muted={false} paused={paused || !isInFront} startAt={() => 0} onTime={() => {}} onError={explain} />
            <IconButton variant="floating" filled {...(paused ? PLAY : PAUSE)} onPress={() => setPaused(!paused)} style={styles.pause} />
        </>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    room: {flex: 1, margin: 16, marginBottom: 12, alignItems: 'center', justifyContent: 'center'},
    frame: {
        position: 'absolute',
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.border,
        overflow: 'hidden',
        backgroundColor: colors.surfaceAlt,
    },
    pause: {position: 'absolute', right: 10, top: 10},
}));
