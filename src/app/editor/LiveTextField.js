import {useEffect, useRef, useState} from 'react';
import {textLength} from 'core/fields';
import {TextField, useLatest} from 'app/components';
import {useEditor} from './hooks';

const PAUSE_MS = 300;

/**
 * A text field with no Save button: `editsFor(text)` is applied at each pause in typing, and when the field is left or
 * goes away. One visit to the field is one undo step. With `limit` it counts characters.
 */
export function LiveTextField({value, schema, limit, editsFor, ...field}) {
    const editor = useEditor();
    const [draft, setDraft] = useState(null);
    const visit = useRef({}).current;
    const flush = useLatest(() => {
        clearTimeout(visit.timer);
        if (visit.unsaved !== undefined) {
            // The record may have been deleted meanwhile.
            editor.change(editsFor(visit.unsaved), {gesture: visit.gesture, mend: true});
            visit.unsaved = undefined;
        }
    });
    useEffect(() => {
        const save = () => flush.current();
        // Play copies the scene as soon as it starts, which is before this field goes away.
        const unsubscribe = editor.store.subscribe(save);
        return () => {
            unsubscribe();
            save();
        };
    }, [editor, flush]);
    useEffect(() => editor.scene.subscribe(({source}) => source === 'undo' && setDraft(null)), [editor]);

    function type(text) {
        setDraft(text);
        clearTimeout(visit.timer);
        Object.assign(visit, {
            unsaved: schema.safeParse(text).data,
            gesture: visit.gesture ?? editor.newId(),
            timer: setTimeout(() => flush.current(), PAUSE_MS),
        });
    }

    const text = draft ?? value;
    const error = schema.safeParse(text).error?.issues[0].message;
    function leave() {
        flush.current();
        visit.gesture = undefined;
        setDraft(error ? draft : null);
    }

    return <TextField value={text} error={error} note={limit && `${textLength(text)} / ${limit}`} onChangeText={type} onBlur={leave} {...field} />;
}
