import {useEffect, useState} from 'react';
import {withAttached} from 'core/scene';
import {showColliders} from 'stage/physics/colliderLines';
import {ChipGroup, Section, ToggleRow} from 'app/components';
import {useEditor, useEditorState} from '../hooks';

const NAMES = {box: 'Box', sphere: 'Sphere', cylinder: 'Cylinder', hull: 'Hull', mesh: 'Exact shape', none: 'None'};

function useColliderLines(isShown) {
    const {scene, stage} = useEditor();
    const selection = useEditorState((state) => state.selection);
    const revision = scene.revision();
    useEffect(
        () => (isShown ? showColliders(stage, withAttached(scene, selection.filter(scene.stored))) : undefined),
        [isShown, scene, stage, selection, revision],
    );
}

/** The shape that an object collides with, and whether it stops bodies or only notices them. */
export function ColliderFields({objects, fields: {physics, set}}) {
    const [isShown, setShown] = useState(false);
    const chosen = new Set(objects.map((object) => object.physics?.collider ?? (physics.collider === 'none' ? 'none' : 'auto')));
    const isSolidOnly = physics.body === 'dynamic' || physics.zone;
    const options = Object.entries({auto: 'Auto', ...NAMES}).flatMap(([value, label]) => (value === 'mesh' && isSolidOnly ? [] : {value, label}));
    useColliderLines(isShown);

    function choose(collider) {
        set({collider});
        setShown(true);
    }

    return (
        <Section title="Collider" note={objects.length === 1 && chosen.has('auto') && `Auto chose ${NAMES[physics.collider].toLowerCase()}`} gap={0}>
            <ChipGroup label="Collider" options={options} value={chosen.size === 1 && (chosen.has('auto') ? 'auto' : physics.collider)} onChange={choose} />
            <ToggleRow label="Show collider" value={isShown} onChange={setShown} />
            {physics.body !== 'dynamic' && (
                <ToggleRow label="Trigger zone" hint="Bodies pass through, and rules notice." value={physics.zone} onChange={(zone) => set({zone})} />
            )}
            <ToggleRow
                label="Invisible in Play"
                hint="It still stops or notices bodies."
                value={physics.invisible}
                onChange={(invisible) => set({invisible})}
            />
        </Section>
    );
}
