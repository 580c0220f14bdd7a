import isEqual from 'fast-deep-equal';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Vector3} from 'three';
import {nameOf} from 'core/scene';
import {problemsOf} from 'stage/media/problems';
import {Button, Column, Row, Text} from 'app/components';
import {makeStyles} from 'app/theme';

const LABEL = {width: 230, height: 52, margin: 8};
const MOST_LABELS = 5;

const overlaps = (a, b) => Math.abs(a.left - b.left) < LABEL.width && Math.abs(a.top - b.top) < LABEL.height;

function placeLabels(stage) {
    const {width, height} = stage.view.size;
    const labels = [];
    for (const problem of problemsOf(stage).list()) {
        const object = stage.scene.get(problem.id);
        const box = stage.boundsOf([problem.id]);
        const {x, y, behind} = stage.project(box.getCenter(new Vector3()).setY(box.min.y));
        const left = Math.round(Math.max(LABEL.margin, Math.min(width - LABEL.width - LABEL.margin, x - LABEL.width / 2)));
        const place = {left, top: Math.round(y) + 2 * LABEL.margin};
        const isInSight = object && stage.isShown(problem.id) && !behind && x > 0 && x < width && y > 0 && y < height;
        if (isInSight && labels.length < MOST_LABELS && !labels.some((label) => overlaps(label.place, place))) {
            labels.push({...problem, name: nameOf(object), place});
        }
    }
    return labels;
}

/** Labels each placeholder in sight with why it is one, and offers to try again. */
export function MediaNotices({stage}) {
    const styles = useStyles();
    const [labels, setLabels] = useState([]);

    useEffect(() => {
        let last;
        function place() {
            const next = placeLabels(stage);
            if (!isEqual(next, last)) {
                last = next;
                setLabels(next);
            }
        }
        place();
        return stage.onDrawn(place);
    }, [stage]);

    // One cause, such as a lost connection, is usually behind them all.
    const retryAll = () =>
        problemsOf(stage)
            .list()
            .forEach(({retry}) => retry?.());

    return labels.map(({id, name, message, retry, place}) => (
        <View key={id} style={[styles.anchor, place]}>
            <Row role="status" gap={0} style={styles.label}>
                <Column gap={0} style={styles.words}>
                    <Text variant="label" weight={600} numberOfLines={1}>
                        {name}
                    </Text>
                    <Text variant="caption" tone="textMuted">
                        {message}
                    </Text>
                </Column>
                {retry && <Button small variant="plain" label="Retry" onPress={retryAll} style={styles.retry} />}
            </Row>
        </View>
    ));
}

const useStyles = makeStyles(({colors, radius}) => ({
    anchor: {position: 'absolute', width: LABEL.width, alignItems: 'center', pointerEvents: 'box-none'},
    label: {
        maxWidth: '100%',
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        pointerEvents: 'box-none',
    },
    words: {flexShrink: 1, paddingHorizontal: 12, paddingVertical: 6, pointerEvents: 'none'},
    // Without a background, Android would give the touch to the scene.
    retry: {marginRight: 4, backgroundColor: colors.surface},
}));
