import {createRef} from 'react';
import {act, create} from 'react-test-renderer';
import {DeviceWebView} from '../DeviceWebView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
Object.assign(global, {IS_REACT_ACT_ENVIRONMENT: true, IS_REACT_NATIVE_TEST_ENVIRONMENT: true});

const [FIRST, SECOND] = ['https://example.test/', 'https://example.test/next'];

function show(props = {url: FIRST}) {
    const [ref, injectJavaScript, onError] = [createRef(), jest.fn(), jest.fn()];
    let tree;
    act(() => {
        tree = create(<DeviceWebView {...{ref, onError}} {...props} />, {createNodeMock: () => ({injectJavaScript})});
    });
    const native = () => tree.toJSON()?.props;
    return {ref, injectJavaScript, onError, native, starts: (url, isTopFrame = true) => native().onShouldStartLoadWithRequest({url, isTopFrame})};
}

test('no address leaves for another app, and a page gets no camera, location or file', () => {
    const {native, starts} = show();
    expect(native()).toMatchObject({originWhitelist: ['*'], mediaCapturePermissionGrantType: 'deny', allowFileAccess: false, geolocationEnabled: false});
    expect(native().source).toEqual({uri: FIRST});
    expect([SECOND, 'file:///a', 'intent://a', 'tel:555', 'scenelark://p/1', 'data:text/html,a'].filter((url) => starts(url))).toEqual([SECOND]);

    act(() => ['market://a', SECOND, 'file:///a'].forEach((targetUrl) => native().onOpenWindow({nativeEvent: {targetUrl}})));
    expect(native().source).toEqual({uri: SECOND});
});

test('the first address can be loaded again, though the native view ignores an unchanged source', () => {
    const {ref, injectJavaScript} = show();
    act(() => ref.current.load(FIRST));
    expect(injectJavaScript).toHaveBeenCalledWith(`location.assign("${FIRST}");true;`);
});

test('a failure names the page that failed, where iOS names the one before', () => {
    const {native, starts, onError} = show();
    starts(SECOND);
    starts('https://example.test/advert', false);
    native().onError({nativeEvent: {url: FIRST, didFailProvisionalNavigation: true}});
    expect(onError).toHaveBeenCalledWith({url: SECOND, shownUrl: FIRST});
});

test('a download is handed to the app, and the address goes back to the page that iOS had already left', () => {
    const [onState, onDownload] = [jest.fn(), jest.fn()];
    const {native} = show({url: FIRST, onState, onDownload});
    native().onLoadProgress({nativeEvent: {progress: 0.8}});
    native().onNavigationStateChange({url: SECOND, loading: true});
    native().onFileDownload({nativeEvent: {downloadUrl: SECOND}});
    expect(onState).toHaveBeenLastCalledWith({url: FIRST, loading: false});
    expect(onDownload.mock.calls).toEqual([[SECOND]]);
});

test('a view whose process has gone is replaced at the next load', () => {
    const {ref, native, onError} = show();
    act(() => native().onRenderProcessGone());
    expect([native(), onError.mock.calls]).toEqual([undefined, [[{url: FIRST}]]]);
    act(() => ref.current.load(FIRST));
    expect(native().source).toEqual({uri: FIRST});
});

test('a page of our own is a secure context, and stays where it is', () => {
    const {native, starts} = show({html: '<p>'});
    expect(native().source).toEqual({html: '<p>', baseUrl: 'https://localhost/'});
    expect([starts('https://localhost/'), starts(FIRST)]).toEqual([true, false]);
});
