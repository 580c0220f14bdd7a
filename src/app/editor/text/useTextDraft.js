import {useEffect, useRef, useState} from 'react';
import {Vector3} from 'three';
import {textLength} from 'core/fields';
import {addRecord, freeName, localPose, nameOf, newObject, nextOrder, setField, tidy} from 'core/scene';
import {textSchema} from 'core/text/schema';
import {spotOverhead} from 'stage/placement';
import {PAINTS} from 'app/theme/paints';
import {useEditor, useScene} from '../hooks';

const SAMPLE = textSchema.parse({content: 'Text'});
const PREVIEW = 'text';

// Studio is light or dark by each viewer's theme, and this grey reads on both.
const STUDIO_LABEL = '#6F8190';

// How large new words start, on screen.
const TITLE_POINTS = 30;
const LABEL_POINTS = 18;

const sizeOnScreen = ({view}, at, points) => Math.min(2, Math.max(0.01, Math.round(100 * points * view.metresPerPoint(at)) / 100));

const firstLine = (content) => content.trim().split('\n')[0];

function startingObject({scene, stage, freePose, newId}, labelFor) {
    const fields = {id: newId(), kind: 'text', order: nextOrder(scene, 'objects')};
    if (!labelFor) {
        const size = sizeOnScreen(stage, stage.view.target(), TITLE_POINTS);
        const pose = freePose({size: [5 * size, 2.5 * size, size], lift: 1.5 * size, facing: true});
        const position =
            spotOverhead(stage)
                ?.add({x: 0, y: 1.2 * size, z: 0})
                .toArray()
                .map(tidy) ?? pose.position;
        return newObject({...fields, ...pose, position, textProps: {...SAMPLE, size, depth: tidy(Math.round(150 * size) / 1000)}});
    }
    const box = stage.boundsOf([labelFor]).expandByPoint(stage.node(labelFor).getWorldPosition(new Vector3()));
    const top = box.getCenter(new Vector3()).setY(box.max.y);
    const size = sizeOnScreen(stage, top, LABEL_POINTS);
    const contrasting = stage.palette.dark ? PAINTS.Cream : PAINTS.Ink;
    const color = scene.settings().backdrop === 'studio' ? STUDIO_LABEL : contrasting;
    return newObject({
        ...fields,
        parentId: labelFor,
        position: localPose(scene, labelFor, {position: top.setY(top.y + size), rotation: stage.camera.quaternion}).position,
        textProps: textSchema.parse({content: nameOf(scene.get(labelFor)), size, color, depth: 0, faceViewer: true}),
    });
}

/**
 * The text that is being written: the object `id`, a new label for the object `labelFor`, or else a new text.
 * It is stored from its first character on, so nothing typed is ever lost. Until then a sample shows its style.
 */
export function useTextDraft({id: editedId, labelFor}) {
    const editor = useEditor();
    const scene = useScene();
    const [draft, setDraft] = useState(() => scene.get(editedId) ?? startingObject(editor, labelFor));
    const [typed, setTyped] = useState(null);
    const typing = useRef(editor.newId());
    const {id} = draft;
    const stored = scene.stored(id) && scene.get(id);
    const props = stored?.textProps ?? draft.textProps ?? SAMPLE;
    const read = typed !== null && textSchema.shape.content.safeParse(typed);
    // An undo changes the stored text under the field.
    const content = read && (!read.success || read.data === stored?.textProps?.content) ? typed : (stored?.textProps?.content ?? '');

    useEffect(() => {
        scene.preview(stored ? [] : [addRecord('objects', draft)], PREVIEW);
        return () => scene.preview([], PREVIEW);
    }, [scene, stored, draft]);

    function write(text) {
        setTyped(text);
        const {success, data} = textSchema.shape.content.safeParse(text);
        const name = success && (labelFor ? `${firstLine(data)} label` : firstLine(data));
        if (success && !stored) {
            editor.change([addRecord('objects', {...draft, name: freeName(scene, name), textProps: {...props, content: data}})], {gesture: typing.current});
            // The sample goes before the next render, which would read its words in place of the typed ones.
            scene.preview([], PREVIEW);
            editor.store.setState({selection: scene.stored(id) ? [id] : [], handle: 'move'});
        } else if (success) {
            // A new text is named after its words; an older one keeps a name that it was given.
            const named = !editedId || stored.name === firstLine(props.content);
            const rename = named && stored.name !== name ? [setField(id, 'name', freeName(scene, name))] : [];
            editor.change([setField(id, 'textProps.content', data), ...rename], {gesture: typing.current});
        }
    }

    const started = useRef(false);
    useEffect(() => {
        if (labelFor && !started.current) {
            started.current = true;
            write(props.content);
        }
    });

    useEffect(() => {
        editor.stage.whenReady().then(() => editor.reveal([id]));
    }, [editor, id, props]);

    function bind(field) {
        const restyle = (value) => setDraft({...draft, textProps: {...props, [field]: value}});
        const editsFor = (value) => [setField(id, `textProps.${field}`, value)];
        return stored
            ? {value: props[field], onChange: (value) => scene.preview(editsFor(value)), onCommit: (value) => editor.change(editsFor(value))}
            : {value: props[field], onChange: restyle, onCommit: restyle};
    }

    return {content, length: textLength(content), font: props.font, problem: (stored || content) && read.error?.issues[0].message, write, bind};
}
