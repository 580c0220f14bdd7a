import {useEffect, useMemo, useState} from 'react';
import Svg, {Line, Polyline} from 'react-native-svg';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {motionPose, motionRound, motionSeconds} from 'core/motion/motion';
import {TRAIL_DOTS, createMotionTrail} from 'stage/motionTrail';
import {Card, IconButton, Row, Text} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';
import {useEditor} from '../hooks';

const GRAPH = {width: 300, height: 44};
const AXIS_TONES = ['axisX', 'axisY', 'axisZ'];

/** Shows an object's path in the scene, also while the object is dragged. */
function useTrail(id) {
    const {scene, stage} = useEditor();
    useEffect(() => {
        const trail = createMotionTrail(stage);
        function redraw() {
            const object = scene.get(id);
            trail.show(object?.motion ? motionRound(scene, object, TRAIL_DOTS).map(({position}) => position) : [], object?.parentId);
        }
        redraw();
        const stop = scene.watch(redraw);
        return () => {
            stop();
            trail.dispose();
        };
    }, [scene, stage, id]);
}

/** Plays an object's motion on the stage without touching the scene. Gives the seconds played, in tenths. */
function usePlayback(id, playing, setPlaying) {
    const {scene, stage} = useEditor();
    const [shown, setShown] = useState(0);
    useEffect(() => {
        if (!playing) {
            return undefined;
        }
        let seconds = 0;
        function pose({position, rotation}) {
            stage.node(id).position.fromArray(position);
            stage.node(id).quaternion.fromArray(rotation);
            stage.invalidate();
        }
        const stop = stage.onFrame((elapsed) => {
            const object = scene.get(id);
            const round = object ? motionSeconds(scene, object) : 0;
            seconds += elapsed;
            if (round === 0 || (!object.motion.loop && seconds > round)) {
                setPlaying(false);
            } else {
                pose(motionPose(scene, object, seconds));
                setShown(Math.floor((seconds % round) * 10) / 10);
            }
        });
        return () => {
            stop();
            setShown(0);
            if (scene.get(id)) {
                pose(scene.get(id));
            }
        };
    }, [scene, stage, id, playing, setPlaying]);
    return shown;
}

function curvesOf(poses) {
    const offsets = [0, 1, 2].map((axis) => poses.map(({position}) => position[axis] - poses[0].position[axis]));
    const [low, high] = [Math.min(...offsets.flat()), Math.max(...offsets.flat())];
    const pointAt = (offset, index) => `${(index * GRAPH.width) / (poses.length - 1)},${2 + ((high - offset) * (GRAPH.height - 4)) / (high - low)}`;
    return high - low > 1e-6 ? offsets.map((values) => values.map(pointAt).join(' ')) : [];
}

export function MotionPreview({object}) {
    const styles = useStyles();
    const {colors} = useTheme();
    const {scene} = useEditor();
    const [playing, setPlaying] = useState(false);
    const seconds = usePlayback(object.id, playing, setPlaying);
    const round = motionSeconds(scene, object);
    const curves = useMemo(() => (object.motion.type === 'path' ? curvesOf(motionRound(scene, object, 100)) : []), [scene, object]);
    const playhead = 1 + ((GRAPH.width - 2) * seconds) / (round || 1);
    useTrail(object.id);
    return (
        <Card style={styles.card}>
            {curves.length > 0 && (
                <Svg width="100%" height={GRAPH.height} viewBox={`0 0 ${GRAPH.width} ${GRAPH.height}`} preserveAspectRatio="none">
                    {curves.map((points, axis) => (
                        <Polyline key={axis} points={points} fill="none" stroke={colors[AXIS_TONES[axis]]} strokeWidth={1.8} />
                    ))}
                    <Line x1={playhead} x2={playhead} y1={0} y2={GRAPH.height} stroke={colors.text} strokeWidth={1.8} />
                </Svg>
            )}
            <Row gap={12}>
                <IconButton
                    variant="muted"
                    filled
                    icon={playing ? Square : Play}
                    label={playing ? 'Stop the preview' : 'Preview'}
                    onPress={() => setPlaying(!playing)}
                />
                <Text variant="button" grow>
                    Preview
                </Text>
                <Text variant="label" tone="textMuted">{`${seconds.toFixed(1)} / ${round.toFixed(1)} s`}</Text>
            </Row>
        </Card>
    );
}

const useStyles = makeStyles(({colors}) => ({card: {padding: 10, gap: 8, backgroundColor: colors.background}}));
