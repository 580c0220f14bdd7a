import {useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import equal from 'fast-deep-equal';
import {outlineHeld} from 'stage/live/outlineHeld';
import {placeTags} from 'stage/live/placeTags';
import {Text, useLatest} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';
import {useEditor, useEditorState} from '../hooks';
import {inSession, useLiveState} from './useLive';

// Tags keep their size at every text size, or seven of them would hide the scene. The list of participants says the same.
const TAG = {widest: 120, height: 24, padding: 8, letter: 8.5};

const widthOf = (name) => Math.min(TAG.widest, name.length * TAG.letter + 2 * TAG.padding);

function Outline({objectIds, color}) {
    const {stage} = useEditor();
    const held = useLatest(objectIds);
    useEffect(() => outlineHeld(stage, () => held.current, color), [stage, held, color]);
    useEffect(() => {
        stage.invalidate();
    }, [stage, objectIds]);
    return null;
}

function Tags({holders}) {
    const styles = useStyles();
    const {stage} = useEditor();
    const [spots, setSpots] = useState({});

    useEffect(() => {
        const tags = holders.map(({userId, displayName, objectIds}) => ({id: userId, objectIds, width: widthOf(displayName), height: TAG.height}));
        function place() {
            const next = placeTags(stage, tags);
            setSpots((last) => (equal(last, next) ? last : next));
        }
        place();
        return stage.onDrawn(place);
    }, [stage, holders]);

    const shown = holders.filter(({userId}) => spots[userId]).map((holder) => ({...holder, ...spots[holder.userId]}));
    return (
        <>
            {shown.map(({userId, color, top, point}) => (
                <View
                    key={userId}
                    style={[
                        styles.stem,
                        {left: point.x - 1, top: top + TAG.height / 2, height: Math.max(0, point.y - top - TAG.height / 2), backgroundColor: color},
                    ]}
                />
            ))}
            {shown.map(({userId, displayName, color, x, top}) => (
                <View key={userId} style={[styles.anchor, {left: x - TAG.widest / 2, top}]}>
                    <Text weight={600} tone="white" numberOfLines={1} style={[styles.tag, {backgroundColor: color}]}>
                        {displayName}
                    </Text>
                </View>
            ))}
        </>
    );
}

/** Marks what each of the others is holding with their colour and name. */
export const Holders = inSession(function Marks({session}) {
    const {people} = useTheme();
    const {toolbox} = useEditor();
    const isCovered = useEditorState((state) => toolbox.modes.get(state.mode?.key)?.coversScene);
    const presences = useLiveState(session, 'presences');
    const participants = useLiveState(session, 'participants');
    const holders = useMemo(
        () =>
            participants
                .map((person) => ({...person, ...presences[person.userId], color: people[person.color]}))
                .filter(({objectIds}) => objectIds?.length > 0),
        [participants, presences, people],
    );

    return (
        !isCovered && (
            <>
                {holders.map(({userId, doing, objectIds, color}) => doing !== 'drawing' && <Outline key={userId} {...{objectIds, color}} />)}
                <Tags holders={holders} />
            </>
        )
    );
});

const useStyles = makeStyles(({radius}) => ({
    stem: {position: 'absolute', width: 2, pointerEvents: 'none'},
    anchor: {position: 'absolute', width: TAG.widest, alignItems: 'center', pointerEvents: 'none'},
    tag: {maxWidth: '100%', paddingHorizontal: TAG.padding, fontSize: 12, lineHeight: TAG.height, borderRadius: radius.value, overflow: 'hidden'},
}));
