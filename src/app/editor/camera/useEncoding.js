import {useEffect, useState} from 'react';
import {createEncoding} from 'core/recording/createEncoding';
import {useAppActive} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {useEditor, useEditorState} from '../hooks';

/**
 * Turns a take into a `video`. While it has `calls`, an EncoderPage must be given them. A system stops a web view that is
 * out of sight, so the work begins only while the app is in front.
 */
export function useEncoding(take) {
    const {files} = usePorts();
    const {loader} = useEditor().stage;
    const {takes} = useEditorState((state) => state.recorder);
    const isInFront = useAppActive();
    const [attempt, setAttempt] = useState(null);
    const [state, setState] = useState({});
    const [progress, setProgress] = useState(0);

    if (!attempt && isInFront && !take.isLeftOver) {
        setAttempt({});
    }

    useEffect(() => {
        if (!attempt) {
            return undefined;
        }
        const {calls, result, cancel} = createEncoding({take: {...take, ...attempt}, takes, files, loader, onProgress: setProgress});
        setProgress(0);
        setState({calls, cancel});
        result
            .then(async (video) => setState({video: {...video, uri: await files.uriOf(video.path), bytes: await files.size(video.path)}}))
            .catch((error) => setState({error}));
        return cancel;
    }, [attempt, take, takes, files, loader]);

    return {...state, progress, start: () => setAttempt({}), startSilent: () => setAttempt({hasSound: false})};
}
