import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {useLatest} from 'app/components';
import {isWebAddress} from 'core/browser/address';
import {PageFrame} from '../../../web/adapters/PageFrame';
import {withBridge} from '../webRelay/bridge';
import {MIRROR_PATH, relayed} from '../webRelay/paths';

// Each page gets a new frame, and the history is kept here: a frame's own would mix with the tab's.
function createNavigator(props, frame, setPage) {
    const history = [];
    let index = -1;
    let visits = 0;
    const report = (state) => props.current.onState?.({url: history[index], canGoBack: index > 0, canGoForward: index < history.length - 1, ...state});
    const run = (source) => frame.current?.contentWindow.postMessage(source, '*');

    async function go(steps) {
        index += steps;
        const key = ++visits;
        report({loading: true, progress: 0.1});
        try {
            const src = await (await fetch(relayed(MIRROR_PATH, history[index]))).text();
            setPage((shown) => (key === visits ? {key, src} : shown));
        } catch {
            props.current.onError?.({url: history[index]});
        }
    }

    function load(url, replaces = url === history[index]) {
        if (!props.current.html && isWebAddress(url) && (props.current.shouldLoad?.(url) ?? true)) {
            history.splice(replaces ? index : index + 1, replaces ? 1 : Infinity, url);
            go(replaces ? 0 : 1);
        }
    }

    function hear({type, url, title, text, replaces}) {
        if (type === 'message') {
            props.current.onMessage?.(text);
        } else if (type === 'leaving') {
            load(url, replaces);
        } else if (type === 'failed') {
            props.current.onError?.({url: history[index]});
        } else if (['ready', 'moved'].includes(type) && isWebAddress(url)) {
            history[index] = url;
            report({title: String(title), progress: 0.7});
        }
        if (type === 'ready') {
            run(props.current.script ?? '');
            props.current.onShown?.();
        }
    }

    return {hear, controls: {load, run, back: () => go(-1), forward: () => go(1), reload: () => go(0), stop: () => run('stop()')}};
}

/** @param {import('core/ports/web').WebViewProps} props */
export function BrowserWebView({ref, ...props}) {
    const latest = useLatest(props);
    const frame = useRef(null);
    const [page, setPage] = useState(() => props.html && {srcDoc: withBridge(props.html)});
    const [{hear, controls}] = useState(() => createNavigator(latest, frame, setPage));
    useImperativeHandle(ref, () => controls);

    useEffect(() => {
        const listen = ({source, data}) => source && source === frame.current?.contentWindow && hear(Object(data));
        window.addEventListener('message', listen);
        controls.load(latest.current.url);
        return () => window.removeEventListener('message', listen);
    }, [controls, hear, latest]);

    const finish = () => props.onState?.({loading: false, progress: 1});
    return page ? <PageFrame key={page.key} ref={frame} src={page.src} srcDoc={page.srcDoc} title={props.label} onLoad={finish} /> : null;
}
