/**
 * `ports.WebView` fills its parent with a web page. Only http(s) pages load in it, and they get no camera,
 * microphone, location or file.
 *
 * @typedef {object} WebViewProps
 * @property {string} [url] the first page; `load` goes to later ones
 * @property {string} [html] in place of `url`: a page of our own, which runs in a secure context and can't navigate
 * @property {string} label for screen readers
 * @property {string} [script] source that runs in each page once it has loaded
 * @property {(text: string) => void} [onMessage] hears the page's `window.ReactNativeWebView.postMessage(text)`. Any page can send anything.
 * @property {(state: {url?, title?, loading?, progress?, canGoBack?, canGoForward?}) => void} [onState] the parts that are known
 * @property {() => void} [onShown] the page has something to show
 * @property {(failure: {url, shownUrl?}) => void} [onError] `url` couldn't be reached, or crashed; `shownUrl` is the page that the
 *     view has stayed on, if it has. An HTTP error is no failure: it shows the site's own page.
 * @property {(url: string) => void} [onDownload] the page led to a file instead of a page. Nothing is saved, and the view stays where it was.
 * @property {(url: string) => boolean} [shouldLoad] false keeps the page from going to that address
 * @property {{current: {load(url), back(), forward(), reload(), stop(), run(source)}}} [ref] `run` evaluates source in the page
 */

/**
 * `ports.webFiles` reads files from any site. It never sends the account's token.
 *
 * @typedef {object} WebFiles
 * @property {(url: string, options?: {signal}) => Promise<{contentType?: string, size?: number, bytes?: Uint8Array}>} peek
 *     What is at an address, without downloading much. `bytes` is the file's start. Any failure gives none of them.
 * @property {import('./transfers.js').Transfers['download']} download
 */
