import {useEffect, useLayoutEffect} from 'react';
import {createTakeStore} from 'core/recording/takeStore';
import {useLatest, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useTheme} from 'app/theme';
import {useEditor, useEditorState} from '../hooks';
import {createRecorder} from './createRecorder';
import {RecordingBar} from './RecordingBar';

/** Puts `recorder` in the editor's store. A recording goes on through any mode, with its bar beneath that mode's controls. */
export function RecorderHost() {
    const editor = useEditor();
    const {ports, userId} = useServices();
    const toast = useToast();
    const scheme = useLatest(useTheme().scheme);
    const recording = useEditorState((state) => state.recording);
    const isTakeWaiting = useEditorState(({take, mode}) => Boolean(take) && !mode);

    useLayoutEffect(() => {
        const recorder = createRecorder({editor, takes: createTakeStore(ports.files, userId), schemeOf: () => scheme.current, onError: toast.error});
        editor.store.setState({recorder});
        recorder.resume();
        return () => recorder.stop();
    }, [editor, ports, userId, scheme, toast]);

    useEffect(() => {
        if (isTakeWaiting) {
            editor.enterMode('video');
        }
    }, [editor, isTakeWaiting]);

    return recording ? <RecordingBar recording={recording} /> : null;
}
