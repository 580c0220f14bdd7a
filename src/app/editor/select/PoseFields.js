import {useState} from 'react';
import {Euler, MathUtils, Quaternion, Vector3} from 'three';
import {POSE_RANGES} from 'core/fields';
import {beginTransform, localPose, setField, topmost, worldPose} from 'core/scene';
import {scalingAnchor} from 'stage/handles/drags';
import {FieldError, NumberField, Row, Section, ToggleRow} from 'app/components';
import {makeStyles} from 'app/theme';
import {useEditor} from '../hooks';

const AXES = ['X', 'Y', 'Z'];
const ROTATION = {label: 'Rotation', min: -360, max: 360, unit: '°'};
const SIZE = {label: 'Size', min: 0.001, max: 1000, unit: 'm'};
// Heading first, so that turning about the upright never shows in the other two angles.
const EULER_ORDER = 'YXZ';

const movable = (objects) => objects.flatMap(({id, locked}) => (locked ? [] : id));

function AxisFields({title, range, objects, values, digits, fixed = [], onCommit, children}) {
    const styles = useStyles();
    const [problem, setProblem] = useState(null);
    const ids = movable(objects);
    return (
        <Section title={title ?? range.label} note={ids.length === 0 && 'Locked'}>
            <Row wrap>
                {AXES.map((name, axis) => (
                    <NumberField
                        key={name}
                        label={`${range.label} ${name}`}
                        prefix={name}
                        prefixTone={`axis${name}`}
                        value={values[axis]}
                        disabled={ids.length === 0 || fixed[axis]}
                        onCommit={(value) => onCommit(ids, axis, value)}
                        onProblem={setProblem}
                        style={styles.field}
                        {...{range, digits}}
                    />
                ))}
            </Row>
            <FieldError message={problem} />
            {children}
        </Section>
    );
}

/** The first object's place in the world. The others keep their distance from it. */
export function PositionFields({objects, title}) {
    const {scene, change} = useEditor();
    const {position} = worldPose(scene, objects[0].id);
    const move = (ids, axis, value) => change(beginTransform(scene, ids).moveBy(new Vector3().setComponent(axis, value - position.getComponent(axis))));
    return <AxisFields title={title} range={POSE_RANGES.position} objects={objects} values={position.toArray()} digits={3} onCommit={move} />;
}

export function RotationFields({objects}) {
    const {scene, change} = useEditor();
    const degreesOf = (id) =>
        new Vector3().setFromEuler(new Euler().setFromQuaternion(worldPose(scene, id).rotation, EULER_ORDER)).multiplyScalar(MathUtils.RAD2DEG);
    function turn(id, axis, value) {
        const radians = degreesOf(id).setComponent(axis, value).multiplyScalar(MathUtils.DEG2RAD);
        const rotation = new Quaternion().setFromEuler(new Euler().setFromVector3(radians, EULER_ORDER));
        return setField(id, 'rotation', localPose(scene, scene.get(id).parentId, {...worldPose(scene, id), rotation}).rotation);
    }
    const turnAll = (ids, axis, value) => change(topmost(scene, ids).map((id) => turn(id, axis, value)));
    return <AxisFields range={ROTATION} objects={objects} values={degreesOf(objects[0].id).toArray()} digits={1} onCommit={turnAll} />;
}

export function SizeFields({objects}) {
    const {scene, stage, change} = useEditor();
    const [proportional, setProportional] = useState(true);
    const sizeOf = (id) =>
        stage
            .localBounds(id)
            .getSize(new Vector3())
            .multiply(new Vector3(...scene.get(id).scale));
    const sized = objects.filter(({kind}) => kind !== 'light');
    if (sized.length === 0) {
        return null;
    }
    function resize(id, axis, value) {
        const factor = value / sizeOf(id).getComponent(axis);
        const transform = beginTransform(scene, [id]);
        const anchor = scalingAnchor(stage, [id]);
        if (!Number.isFinite(factor)) {
            return [];
        }
        return proportional ? transform.scaleBy(factor, anchor) : transform.stretchBy(new Vector3(1, 1, 1).setComponent(axis, factor), anchor);
    }
    const resizeAll = (ids, axis, value) => change(topmost(scene, ids).flatMap((id) => resize(id, axis, value)));
    const values = sizeOf(sized[0].id).toArray();
    return (
        <AxisFields range={SIZE} objects={sized} values={values} digits={3} fixed={values.map((value) => value < 1e-9)} onCommit={resizeAll}>
            <ToggleRow label="Keep proportions" value={proportional} onChange={setProportional} />
        </AxisFields>
    );
}

const useStyles = makeStyles(({textScale}) => ({field: {flexGrow: 1, flexBasis: 86 * textScale}}));
