import {useEffect, useState} from 'react';
import {View} from 'react-native';
import equal from 'fast-deep-equal';
import {outlineHeld, spotAbove} from 'stage/live/holdMarks';
import {Text} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';
import {useEditor} from '../hooks';
import {useLiveState} from './useLive';

const TAG = {width: 140, height: 34};

function Holder({name, color, presence: {doing, objectIds}, level}) {
    const styles = useStyles();
    const {stage} = useEditor();
    const [spot, setSpot] = useState(null);
    const rise = TAG.height * (level + 1);

    useEffect(() => (doing === 'drawing' ? undefined : outlineHeld(stage, objectIds, color)), [stage, doing, objectIds, color]);
    useEffect(() => {
        stage.invalidate();
        return stage.onDrawn(() => {
            const next = spotAbove(stage, objectIds, rise);
            setSpot((last) => (equal(last, next) ? last : next));
        });
    }, [stage, objectIds, rise]);

    return (
        spot && (
            <View style={[styles.anchor, {left: spot.x - TAG.width / 2, top: spot.y - rise}]}>
                <Text variant="caption" weight={600} tone="white" numberOfLines={1} style={[styles.tag, {backgroundColor: color}]}>
                    {name}
                </Text>
            </View>
        )
    );
}

/** Marks what each of the others is holding with their colour and name. */
export function Holders({session}) {
    const {people} = useTheme();
    const presences = useLiveState(session, 'presences');
    const holders = useLiveState(session, 'participants').filter(({userId}) => presences[userId]?.objectIds.length > 0);
    return holders.map(({userId, displayName, color}, index) => {
        const presence = presences[userId];
        const level = holders.slice(0, index).filter((other) => equal(presences[other.userId].objectIds, presence.objectIds)).length;
        return <Holder key={userId} name={displayName} color={people[color]} {...{presence, level}} />;
    });
}

const useStyles = makeStyles(({radius}) => ({
    anchor: {position: 'absolute', width: TAG.width, alignItems: 'center', pointerEvents: 'none'},
    tag: {maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 4, borderRadius: radius.value, overflow: 'hidden'},
}));
