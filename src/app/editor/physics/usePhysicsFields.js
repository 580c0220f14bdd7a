import {effectivePhysics} from 'core/physics/bodyPlans';
import {physicsEdits} from 'core/physics/physicsEdits';
import {useEditor} from '../hooks';

/** Reads and writes the physics of some objects as one. `physics` is the first one's, and `shared(key)` is undefined where they differ. */
export function usePhysicsFields(objects) {
    const {scene, change} = useEditor();
    const ids = objects.map(({id}) => id);
    const all = ids.map((id) => effectivePhysics(scene, id));
    const editsFor = (fieldsFor) => physicsEdits(scene, ids.filter(scene.stored), fieldsFor);
    const setEach = (fieldsFor) => change(editsFor(fieldsFor));
    const set = (fields) => setEach(() => fields);
    return {
        physics: all[0],
        shared: (key) => (all.every((physics) => physics[key] === all[0][key]) ? all[0][key] : undefined),
        set,
        setEach,
        bind: (key) => ({value: all[0][key], onChange: (value) => scene.preview(editsFor(() => ({[key]: value}))), onCommit: (value) => set({[key]: value})}),
    };
}
