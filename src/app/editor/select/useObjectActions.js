import AlignCenterHorizontal from 'lucide-react-native/icons/align-center-horizontal';
import AlignHorizontalDistributeCenter from 'lucide-react-native/icons/align-horizontal-distribute-center';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Focus from 'lucide-react-native/icons/focus';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tag from 'lucide-react-native/icons/tag';
import Unlink from 'lucide-react-native/icons/unlink';
import {Vector3} from 'three';
import {attachObject, deleteObjects, duplicateObjects, nameOf, objectNameField, setField, stepBetween, topmost, withAttached} from 'core/scene';
import {lineUp} from 'core/scene/formations';
import {dropOntoSurface} from 'stage/placement';
import {useDialogs, useToast} from 'app/components';
import {useEditor} from '../hooks';
import {selectionLabel} from './selectionLabel';
import {iconOf} from './objectIcons';
import {useObjectChooser} from './useObjectChooser';

const FORMATIONS = [
    {value: 'row', label: 'In a row', hint: 'Evenly, between the two at the ends', icon: AlignHorizontalDistributeCenter},
    {value: 'ring', label: 'In a ring', hint: 'Evenly, around their middle', icon: CircleDashed},
    {value: 'level', label: 'At one height', hint: 'That of the first one you selected', icon: AlignCenterHorizontal},
];

/** What can be done to some objects at once. */
export function useObjectActions(objects) {
    const editor = useEditor();
    const dialogs = useDialogs();
    const toast = useToast();
    const chooseObject = useObjectChooser();
    const {scene, stage, store} = editor;
    const ids = objects.map(({id}) => id);
    const unlocked = objects.filter(({locked}) => !locked).map(({id}) => id);
    const setAll = (field, value) => editor.change(ids.map((id) => setField(id, field, value || undefined)));

    /** A copy goes beside its original. Copying that copy repeats whatever step now lies between the two. */
    function duplicate() {
        const [leadId] = topmost(scene, ids);
        const {originalId, copyId} = store.getState().lastCopy ?? {};
        const beside = {offset: new Vector3(Math.max(0.1, stage.boundsOf(withAttached(scene, ids)).getSize(new Vector3()).x * 1.2), 0, 0)};
        const step = copyId === leadId && scene.stored(originalId) ? stepBetween(scene, originalId, copyId) : beside;
        const copies = duplicateObjects(scene, ids, {newId: editor.newId, ...step});
        if (editor.change(copies.edits, {known: true})) {
            store.setState({selection: copies.ids, lastCopy: {originalId: leadId, copyId: copies.ids[0]}});
            editor.reveal(copies.ids);
        }
    }

    async function rename() {
        const name = await dialogs.prompt({title: 'Rename', label: 'Name', value: nameOf(objects[0]), schema: objectNameField, confirmLabel: 'Rename'});
        return name !== null && setAll('name', name);
    }

    // From the lowest up, so that a pile lands as a pile.
    function drop() {
        const gesture = editor.newId();
        const heightOf = (id) => stage.boundsOf([id]).min.y;
        for (const id of topmost(scene, unlocked).sort((a, b) => heightOf(a) - heightOf(b))) {
            editor.change(dropOntoSurface(stage, id), {gesture});
        }
    }

    async function chooseFormation() {
        const formation = await dialogs.choose({title: 'Line up', options: FORMATIONS});
        const movable = topmost(scene, unlocked.filter(scene.stored));
        return formation && movable.length > 1 && editor.change(lineUp(scene, movable, formation));
    }

    const attachTo = (parentId) => editor.change(topmost(scene, ids).flatMap((id) => attachObject(scene, id, parentId)));

    async function attach() {
        const family = withAttached(scene, ids);
        if (family.length === scene.count('objects')) {
            return toast.show('Add another object to attach this to', {tone: 'info'});
        }
        const parentId = await chooseObject({title: 'Attach to', value: objects[0].parentId, accept: ({id}) => !family.includes(id)});
        return parentId && attachTo(parentId);
    }

    function showMenu() {
        const single = objects.length === 1;
        const opener = single && editor.toolbox.openers.get(objects[0].kind);
        const hidden = objects.every((object) => object.hidden);
        const locked = unlocked.length === 0;
        dialogs.choose({
            title: selectionLabel(objects),
            options: [
                opener && {label: opener.label, icon: iconOf(objects[0]), onPress: () => opener.run(editor, ids[0])},
                {label: 'Look, position and size', icon: SlidersHorizontal, onPress: () => editor.openPanel('edit')},
                single && {label: 'Rename', icon: Pencil, onPress: rename},
                single && {label: 'Add a label', icon: Tag, onPress: () => editor.openPanel('text', {labelFor: ids[0]})},
                topmost(scene, unlocked).length > 1 && {label: 'Line up…', icon: AlignHorizontalDistributeCenter, onPress: chooseFormation},
                !locked && {label: 'Drop to the surface below', icon: ArrowDownToLine, onPress: drop},
                {label: 'Attach to…', icon: Link, onPress: attach},
                objects.some(({parentId}) => parentId) && {label: 'Detach', icon: Unlink, onPress: () => attachTo(undefined)},
                {label: 'Frame', icon: Focus, onPress: () => stage.view.frame(stage.corners(withAttached(scene, ids)), {fill: 0.65})},
                {label: hidden ? 'Show' : 'Hide', icon: hidden ? Eye : EyeOff, onPress: () => setAll('hidden', !hidden)},
                {label: locked ? 'Unlock' : 'Lock', icon: locked ? LockOpen : Lock, onPress: () => setAll('locked', !locked)},
            ],
        });
    }

    return {duplicate, rename, showMenu, remove: () => editor.change(deleteObjects(scene, unlocked))};
}
