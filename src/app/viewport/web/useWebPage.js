import {useRef, useState} from 'react';

const STARTING = {loading: true, progress: 0.05, failure: null};

/** The state and controls of one web view. `view` holds the props that tie a WebView to them. */
export function useWebPage(firstUrl) {
    const ref = useRef(null);
    const [state, setState] = useState({url: firstUrl, title: '', ...(firstUrl && STARTING)});
    const change = (patch) => setState((before) => ({...before, ...patch}));

    function go(url) {
        change({url, title: '', ...STARTING});
        ref.current?.load(url);
    }

    function step(direction) {
        change({failure: null});
        ref.current[direction]();
    }

    // A view goes on reporting after a failure, about its own error page or the page before.
    const onState = (patch) => setState((before) => ({...before, ...patch, ...(before.failure && {url: before.url, title: '', loading: false})}));

    const onError = ({url, shownUrl}) => setState((before) => ({...before, url: url ?? before.url, loading: false, failure: {returnTo: shownUrl}}));

    const returnTo = state.failure?.returnTo;
    return {
        ...state,
        canGoBack: Boolean(state.canGoBack || returnTo),
        go,
        back: () => (returnTo ? change({url: returnTo, failure: null}) : step('back')),
        forward: () => step('forward'),
        reload: () => (state.failure ? go(state.url) : ref.current.reload()),
        stop() {
            change({loading: false});
            ref.current.stop();
        },
        view: {ref, url: state.url, onState, onError},
    };
}
