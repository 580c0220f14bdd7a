import {peek} from 'infra/web/peek';
import {createBrowserFiles} from '../standIns/browserFiles';
import {createBrowserTransfers} from '../standIns/browserTransfers';
import {BrowserWebView} from '../standIns/BrowserWebView';
import {FILE_PATH, relayed} from '../webRelay/paths';

export function browserPorts() {
    const {download} = createBrowserTransfers(createBrowserFiles());
    return {
        WebView: BrowserWebView,
        webFiles: {
            peek: (url, options) => peek(relayed(FILE_PATH, url), options),
            download: (request) => download({...request, url: relayed(FILE_PATH, request.url)}),
        },
    };
}
