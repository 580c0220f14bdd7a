// Runs first in each framed page, and does there what a native web view does from outside.
function bridge({site, failed}) {
    const unmirrored = (text) => (site ? text.replaceAll(location.origin, site) : text);
    const tell = (type, fields) => parent.postMessage({type, url: unmirrored(location.href), title: document.title, ...fields}, '*');

    window.ReactNativeWebView = {postMessage: (text) => tell('message', {text: unmirrored(String(text))})};
    window.addEventListener('message', (event) => {
        if (event.source === parent) {
            event.stopImmediatePropagation();
            const script = Object.assign(document.createElement('script'), {text: event.data});
            document.documentElement.appendChild(script).remove();
        }
    });
    window.addEventListener('DOMContentLoaded', () => tell(failed ? 'failed' : 'ready'));
    window.navigation.addEventListener('currententrychange', () => tell('moved'));
    window.navigation.addEventListener('navigate', (event) => {
        if (!event.destination.sameDocument && !event.formData) {
            event.preventDefault();
            tell('leaving', {url: unmirrored(event.destination.url), replaces: event.navigationType !== 'push'});
        }
    });
    window.addEventListener('click', ({target}) => target.closest?.('a[target]')?.removeAttribute('target'), true);
}

/** A page with the bridge in it. `site` is the origin that a mirrored page really has. */
export const withBridge = (html, options = {}) =>
    html.replace(/^([^<]*<!doctype[^>]*>)?/i, (doctype) => `${doctype}<script>(${bridge})(${JSON.stringify(options)})</script>`);
