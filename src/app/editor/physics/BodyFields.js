import Check from 'lucide-react-native/icons/check';
import {StyleSheet} from 'react-native';
import {Vector3} from 'three';
import {bodyOwnerOf} from 'core/physics/bodyPlans';
import {MATERIALS, materialFields, materialOf} from 'core/physics/materials';
import {PHYSICS_RANGES} from 'core/physics/schema';
import {nameOf, withAttached} from 'core/scene';
import {ChipGroup, Column, Row, Segmented, SliderRow, Text, ToggleRow, useLayout} from 'app/components';
import {useEditor} from '../hooks';
import {capitalised, optionsOf} from '../options';

const BODIES = optionsOf(['static', 'dynamic', 'kinematic']);
// A flat object weighs as if it were this thick, in metres.
const THINNEST = 0.01;

/** The body type, presets, mass, friction, bounciness and gravity. */
export function BodyFields({objects, fields: {physics, shared, set, setEach, bind}}) {
    const {scene, stage} = useEditor();
    const {wide} = useLayout();
    const body = shared('body');
    const owner = bodyOwnerOf(scene, objects[0].id);
    const material = materialOf({friction: shared('friction'), bounciness: shared('bounciness')});
    const materials = optionsOf(Object.keys(MATERIALS)).map((option) => ({...option, icon: option.value === material ? Check : undefined}));
    const hasMass = body === 'dynamic' || body === undefined;

    function volumeOf(id) {
        const {x, y, z} = stage
            .localBounds(id)
            .getSize(new Vector3())
            .multiply(new Vector3(...scene.get(id).scale))
            .clampScalar(THINNEST, Infinity);
        return x * y * z;
    }
    const bodyVolumeOf = (id) => withAttached(scene, [bodyOwnerOf(scene, id).id]).reduce((sum, member) => sum + volumeOf(member), 0);

    return (
        <Column gap={0}>
            {!objects.includes(owner) && (
                <Text variant="label" weight={400} tone="textMuted" style={styles.note}>{`Attached to ${nameOf(owner)}: they move as one body.`}</Text>
            )}
            <Segmented label="Body type" options={BODIES} value={body} onChange={(next) => set({body: next, ...(next === 'dynamic' && {zone: undefined})})} />
            <ChipGroup
                scroll={!wide}
                label="Material"
                options={materials}
                value={material}
                onChange={(name) => setEach((id) => materialFields(name, bodyVolumeOf(id)))}
                style={styles.materials}
            />
            {hasMass ? (
                <SliderRow log range={PHYSICS_RANGES.mass} {...bind('mass')} />
            ) : (
                <Row spread style={styles.noMass}>
                    <Text tone="textMuted">Mass</Text>
                    <Text variant="label" weight={400} tone="textMuted" numberOfLines={1}>{`${capitalised(body)} bodies ignore mass`}</Text>
                </Row>
            )}
            <SliderRow range={PHYSICS_RANGES.friction} {...bind('friction')} />
            <SliderRow range={PHYSICS_RANGES.bounciness} {...bind('bounciness')} />
            <ToggleRow label="Gravity" disabled={!hasMass} value={hasMass && physics.gravity} onChange={(gravity) => set({gravity})} />
        </Column>
    );
}

const styles = StyleSheet.create({note: {paddingBottom: 8}, materials: {paddingTop: 6}, noMass: {minHeight: 44}});
