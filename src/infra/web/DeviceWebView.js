import {useImperativeHandle, useRef, useState} from 'react';
import {WebView} from 'react-native-webview';
import {isWebAddress} from 'core/browser/address';

// Inline HTML is a secure context only under an https address.
const OWN_PAGE = 'https://localhost/';

// The library hands any address that isn't on this list to another app, so all are listed and `allows` decides.
const EVERY_ORIGIN = ['*'];

// patches/ turns the file chooser off, but before iOS 18.4 only a script can.
const NO_FILE_CHOOSER = `
    addEventListener('click', (event) => event.composedPath()[0].type === 'file' && event.preventDefault(), true);
    for (const name of ['click', 'showPicker']) {
        const open = HTMLInputElement.prototype[name];
        HTMLInputElement.prototype[name] = open && function () { this.type === 'file' || open.call(this); };
    }
    true;`;

// A page has usually drawn by then, while its slowest parts may take for ever.
const SHOWS_AT_PROGRESS = 0.7;

const nothing = () => null;

/** @param {import('core/ports/web').WebViewProps} props */
export function DeviceWebView({url, html, label, script, onMessage, onState, onShown, onError, onDownload, shouldLoad, ref}) {
    const view = useRef(null);
    const shownUrl = useRef(url);
    const wantedUrl = useRef(url);
    const drawnUrl = useRef(undefined);
    const [uri, setUri] = useState(url);
    const [hasCrashed, setHasCrashed] = useState(false);

    // iOS fails on a script whose value it can't pass back.
    const run = (source) => view.current?.injectJavaScript(`${source};true;`);

    function allows(address) {
        return html ? address === OWN_PAGE : isWebAddress(address) && (shouldLoad?.(address) ?? true);
    }

    function mayStart({url: address, isTopFrame}) {
        const may = isTopFrame === false ? isWebAddress(address) : allows(address);
        wantedUrl.current = may && isTopFrame ? address : wantedUrl.current;
        return may || /^about:(blank|srcdoc)$/.test(address);
    }

    // iOS goes on showing the page before, and names that one.
    function fail({nativeEvent: {url: address, didFailProvisionalNavigation}}) {
        const hasStayed = didFailProvisionalNavigation && isWebAddress(address) && address !== wantedUrl.current;
        onError?.({url: didFailProvisionalNavigation ? wantedUrl.current : address, shownUrl: hasStayed ? address : undefined});
    }

    function load(address) {
        // The native view ignores a source that it already has.
        if (address === uri || address === shownUrl.current) {
            run(`location.assign(${JSON.stringify(address)})`);
        }
        setUri(address);
        setHasCrashed(false);
    }

    function report({url: address, title, loading, canGoBack, canGoForward}) {
        const isPage = isWebAddress(address);
        shownUrl.current = isPage ? address : shownUrl.current;
        onState?.({loading, canGoBack, canGoForward, ...(isPage && {url: address, title})});
    }

    function advance({nativeEvent: {progress}}) {
        onState?.({progress, loading: progress < 1});
        if (progress >= SHOWS_AT_PROGRESS) {
            drawnUrl.current = shownUrl.current;
            onShown?.();
        }
    }

    // The view stays on its page, though the file has been named as the next one.
    function download({nativeEvent: {downloadUrl}}) {
        if (shownUrl.current === downloadUrl) {
            shownUrl.current = drawnUrl.current ?? downloadUrl;
        }
        onState?.({url: shownUrl.current, loading: false});
        onDownload?.(downloadUrl);
    }

    // Android can't reuse a view whose process has gone, so the next load makes another.
    function crash() {
        setHasCrashed(true);
        onState?.({canGoBack: false, canGoForward: false});
        onError?.({url: shownUrl.current});
    }

    useImperativeHandle(ref, () => ({
        load,
        run,
        back: () => view.current?.goBack(),
        forward: () => view.current?.goForward(),
        reload: () => view.current?.reload(),
        stop: () => view.current?.stopLoading(),
    }));

    return hasCrashed ? null : (
        <WebView
            ref={view}
            accessibilityLabel={label}
            source={html ? {html, baseUrl: OWN_PAGE} : {uri}}
            originWhitelist={EVERY_ORIGIN}
            onShouldStartLoadWithRequest={mayStart}
            onOpenWindow={({nativeEvent: {targetUrl}}) => allows(targetUrl) && load(targetUrl)}
            injectedJavaScriptBeforeContentLoaded={NO_FILE_CHOOSER}
            injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
            injectedJavaScript={script && `${script};true;`}
            onMessage={onMessage && (({nativeEvent}) => onMessage(nativeEvent.data))}
            onNavigationStateChange={report}
            onLoadProgress={advance}
            onLoad={({nativeEvent}) => (drawnUrl.current = nativeEvent.url)}
            onError={fail}
            onFileDownload={download}
            onRenderProcessGone={crash}
            onContentProcessDidTerminate={crash}
            renderLoading={nothing}
            renderError={nothing}
            mediaCapturePermissionGrantType="deny"
            geolocationEnabled={false}
            allowFileAccess={false}
            // Its menu opens a link in another app.
            allowsLinkPreview={false}
            allowsInlineMediaPlayback
        />
    );
}
