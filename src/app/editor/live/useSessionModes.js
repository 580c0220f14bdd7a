import {useEffect, useRef} from 'react';
import {endSharedPlay, leadPlay} from 'core/live/sharedPlay';
import {useEditor, useEditorState} from '../hooks';
import {useLiveState} from './useLive';

const VIEWERS_MODES = ['watch', 'follow', 'play'];

/** Puts the editor in the mode that the user's role and the host's Play call for, and shares the host's Play. */
export function useSessionModes(session) {
    const editor = useEditor();
    const role = useLiveState(session, 'role');
    const isShared = useLiveState(session, 'round') !== null;
    const mode = useEditorState((state) => state.mode?.key);
    const play = useEditorState((state) => state.play);
    const isPlaying = mode === 'play';
    const hasLed = useRef(false);

    useEffect(() => {
        if (role === 'view' && !VIEWERS_MODES.includes(mode)) {
            editor.stage.touch.cancel();
            editor.select([]);
            editor.enterMode('watch');
        } else if (mode === 'play' && isShared) {
            editor.enterMode('follow');
        } else if ((mode === 'watch' && role !== 'view') || (mode === 'follow' && !isShared)) {
            editor.leaveMode();
        }
    }, [editor, role, mode, isShared]);

    // Someone in the middle of a tool is invited by a notice instead.
    useEffect(() => {
        const {mode: present, panel} = editor.store.getState();
        if (isShared && (present?.key ?? 'watch') === 'watch' && (panel?.key ?? 'live') === 'live') {
            editor.enterMode('follow');
        }
    }, [editor, isShared]);

    useEffect(() => {
        if (role === 'host' && isPlaying && play) {
            hasLed.current = true;
            return leadPlay(session, play, editor.newId());
        }
        return !isPlaying && hasLed.current ? endSharedPlay(session) : undefined;
    }, [editor, session, role, isPlaying, play]);
}
