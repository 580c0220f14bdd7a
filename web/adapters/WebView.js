import {useImperativeHandle, useState} from 'react';
import {isWebAddress} from 'core/browser/address';
import {PageFrame} from './PageFrame';

/**
 * As much of the WebView port as Web Panels need. A browser keeps a framed page's address, history and failures to itself.
 * @param {import('core/ports/web').WebViewProps} props
 */
export function WebView({url, label, onState, onShown, ref}) {
    const [loads, setLoads] = useState(0);
    useImperativeHandle(ref, () => ({reload: () => setLoads(loads + 1)}));
    function finish() {
        onState?.({loading: false, progress: 1});
        onShown?.();
    }
    return isWebAddress(url) ? <PageFrame key={loads} src={url} title={label} onLoad={finish} /> : null;
}
