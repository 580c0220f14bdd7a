import {useEffect, useRef, useState} from 'react';
import {withPlainBreaks} from 'core/script/editing/typing';
import {sourceField} from 'core/script/schema';
import {scriptOf, writeScript} from 'core/script/scripts';
import {useAppActive, useLatest} from 'app/components';
import {useEditor, useScene} from '../hooks';

const PAUSE_MS = 600;

/** An object's code while it is edited. Each pause in typing stores it as one undo step. Text that can't be stored stays, with its `refusal`. */
export function useScriptDraft(objectId) {
    const editor = useEditor();
    const scene = useScene();
    const script = scriptOf(scene, objectId);
    const isActive = useAppActive();
    const [draft, setDraft] = useState(null);
    const unsaved = useRef(null);

    function write(text) {
        unsaved.current = text;
        setDraft(text);
    }

    const save = useLatest(() => {
        const text = unsaved.current;
        if (sourceField.safeParse(text).success && scene.stored(objectId) && editor.change(writeScript(scene, objectId, text, editor.newId))) {
            write(null);
        }
        return unsaved.current === null;
    });

    useEffect(() => {
        const timer = setTimeout(() => save.current(), PAUSE_MS);
        return () => clearTimeout(timer);
    }, [draft, save]);
    useEffect(() => () => save.current(), [isActive, save]);

    return {
        text: draft ?? withPlainBreaks(script?.source ?? ''),
        isSaved: draft === null,
        refusal: draft === null ? undefined : sourceField.safeParse(draft).error?.issues[0].message,
        lastError: draft === null ? script?.lastError : undefined,
        write,
        discard: () => write(null),
        /** Stores it now. False if it couldn't be. */
        save: () => save.current(),
    };
}
