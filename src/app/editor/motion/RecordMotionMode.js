import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import X from 'lucide-react-native/icons/x';
import {LIMITS} from 'core/limits';
import {createMotionRecorder, recordedMotion} from 'core/motion/recorder';
import {nameOf} from 'core/scene';
import {beginCarry} from 'stage/camera/carry';
import {createMotionTrail} from 'stage/motionTrail';
import {Column, Icon, ProgressBar, Row, Segmented, Text, useBackButton, useLayout} from 'app/components';
import {useFollowsDevice, useTouchHandler} from 'app/viewport';
import {useHandles} from '../arrange/useHandles';
import {ModeHeader} from '../chrome/ModeHeader';
import {EditorLayout} from '../EditorLayout';
import {useEditor, useEditorState} from '../hooks';
import {optionsOf} from '../options';
import {Tray} from '../Tray';

// In radians. A hand that holds still turns the device by less.
const TREMBLE = 0.02;

/** Records one drag of the object `id`, or one sweep of the device. It starts with the first move, and ends when the finger lifts or at the limit. */
export function RecordMotionMode({id}) {
    const editor = useEditor();
    const {scene, stage, store} = editor;
    const handle = useEditorState((state) => state.handle);
    const {insets} = useLayout();
    const grab = useHandles();
    const followsDevice = useFollowsDevice(stage);
    const [seconds, setSeconds] = useState(null);
    const trail = useRef(null);

    useEffect(() => {
        store.setState({handle: 'move', selection: [id]});
        trail.current = createMotionTrail(stage);
        return trail.current.dispose;
    }, [stage, store, id]);

    function leave() {
        editor.leaveMode();
        editor.openPanel('motion');
    }
    useBackButton(leave);

    function record(editsAt, start) {
        const object = scene.get(id);
        const recorder = createMotionRecorder(object);
        const facing = stage.camera.quaternion.clone();
        let finger = start;
        let startedAt = null;

        function follow(point) {
            finger = point;
            startedAt ??= performance.now();
            scene.preview(editsAt(finger));
            sample();
        }
        // The camera moves under a resting finger when the device is turned.
        const hasTurned = () => stage.view.isDriven() && (startedAt !== null || stage.camera.quaternion.angleTo(facing) > TREMBLE);
        function sample() {
            if (startedAt !== null && scene.get(id)) {
                recorder.note(performance.now() - startedAt, scene.get(id));
                trail.current.show(
                    recorder.samples.map(({position}) => position),
                    object.parentId,
                );
                setSeconds(Math.floor(((recorder.samples.length - 1) * 5) / LIMITS.motionHz) / 5);
            }
            if (recorder.isFull()) {
                stage.touch.cancel();
            }
        }
        const stopSampling = stage.onFrame(() => (hasTurned() ? follow(finger) : sample()));

        // An interrupted recording is kept as far as it got.
        function finish() {
            stopSampling();
            scene.preview([]);
            if (recorder.samples.length > 1 && scene.get(id)) {
                editor.change(recordedMotion(scene, id, {trackId: editor.newId(), samples: recorder.samples}));
                leave();
            } else {
                setSeconds(null);
            }
        }
        return {move: (point) => point.moved && follow(point), end: finish, cancel: finish};
    }

    useTouchHandler(stage, {
        begin(start) {
            const isOnObject = () => handle === 'move' && stage.pick(start)?.id === id;
            const carry = () => beginCarry({stage, id, kind: handle, start});
            const editsAt = followsDevice ? (!isOnObject() && grab(start)) || carry() : grab(start);
            return editsAt && record(editsAt, start);
        },
    });

    const recording = seconds !== null;
    const invitation = followsDevice ? 'Hold the screen and move the device' : 'Drag the object to start';
    const header = <ModeHeader title="Record motion" subtitle={nameOf(scene.get(id) ?? {})} leave={{icon: X, label: 'Cancel', onPress: leave}} />;
    const controls = (
        <Tray label="Recording" style={{paddingBottom: Math.max(16, insets.bottom)}}>
            <Column gap={12} style={styles.controls}>
                <Row>
                    <Icon as={CircleDot} tone={recording ? 'danger' : 'accent'} />
                    <Text variant="button" grow>
                        {recording ? 'Recording. Lift to finish.' : invitation}
                    </Text>
                    <Text variant="label" tone="textMuted">{`${(seconds ?? 0).toFixed(1)} / ${LIMITS.motionSeconds} s`}</Text>
                </Row>
                <ProgressBar label="Recorded time" tone="danger" value={seconds / LIMITS.motionSeconds} />
                <Segmented label="Handles" options={optionsOf(['move', 'rotate'])} value={handle} onChange={(next) => store.setState({handle: next})} />
            </Column>
        </Tray>
    );
    return <EditorLayout header={header} panel={controls} />;
}

const styles = StyleSheet.create({controls: {paddingHorizontal: 16, paddingTop: 16}});
