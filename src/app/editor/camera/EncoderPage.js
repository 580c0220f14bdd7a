import {useEffect, useRef} from 'react';
import {answerScript} from 'core/recording/answers';
import {usePorts} from 'app/providers/PortsProvider';

/** Fills its parent with the page of web/recorder, and answers that page's `calls`. */
export function EncoderPage({calls}) {
    const {WebView, encoderPage, keepAwake} = usePorts();
    const view = useRef(null);
    useEffect(() => keepAwake(), [keepAwake]);

    async function hear(text) {
        const {id, name, args} = JSON.parse(text);
        const answer = (outcome) => view.current?.run(answerScript(id, outcome));
        try {
            answer({value: await calls[name](args)});
        } catch (error) {
            answer({error: String(error)});
        }
    }

    return <WebView ref={view} html={encoderPage} label="Video encoder" onMessage={hear} onError={() => calls.fail?.({cause: 'The page stopped'})} />;
}
