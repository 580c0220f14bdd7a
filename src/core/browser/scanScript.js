/** The most files that one message of the scan names. */
export const BATCH = 100;

/**
 * Runs inside a page, and posts `{page, found: [{url, name, preview, isFile, isLink}]}` as it finds addresses, now and later.
 * `isFile` marks those that the page itself uses as a file, whatever they end in. It is text because Hermes keeps no
 * function's source.
 */
export const SCAN_SCRIPT = String.raw`(() => {
    const LAZY = ['data-src', 'data-original', 'data-lazy-src', 'data-lazy', 'data-full-src'];
    const LAZY_SETS = ['data-srcset', 'data-lazy-srcset', 'srcset'];
    const LAZY_BACKGROUNDS = ['data-bg', 'data-background', 'data-background-image'];
    const FILE_ENDING = /\.(png|jpe?g|jfif|gif|webp|glb)([?#&]|$)/i;
    const SLICE_MS = 8;
    const told = new Set();
    const waiting = new Set();
    let found = [];
    let timer = 0;

    function absolute(address) {
        try {
            const url = new URL(address.trim() || 'about:blank', document.baseURI);
            return /^https?:$/.test(url.protocol) && url.href.length <= 2048 ? url.href : undefined;
        } catch (error) {
            return undefined;
        }
    }

    function tell(address, name, preview, {isFile = true, isLink} = {}) {
        const url = address && absolute(address);
        if (url && !told.has(url)) {
            told.add(url);
            found.push({url, isFile, isLink, name: (name || '').trim().slice(0, 80), preview: preview ? absolute(preview) : undefined});
        }
    }

    const firstOf = (element, names) => names.map((name) => element.getAttribute(name)).find(Boolean);
    const nameOf = (element) => firstOf(element, ['alt', 'title', 'aria-label']);
    const urlsIn = (css) => Array.from(css.matchAll(/url\(\s*(?:"([^"]*)"|'([^']*)'|([^)]*))/g), (match) => match[1] || match[2] || match[3]);

    // An address may hold commas, so only a comma at its end, or after its size, parts two of them.
    function largestIn(srcset) {
        const choices = Array.from((srcset || '').matchAll(/([^\s,]\S*?)(?:,+(?=\s|$)|\s+([\d.]*)[^,]*|$)/g));
        return choices.sort((a, b) => (b[2] || 1) - (a[2] || 1)).map((choice) => choice[1]).find((address) => absolute(address) && !/\.(avif|svg|jxl)([?#]|$)/i.test(address));
    }

    function readImage(image) {
        const lazy = firstOf(image, LAZY);
        const largest = largestIn(firstOf(image, LAZY_SETS));
        const side = Math.max(image.naturalWidth, image.naturalHeight) || Math.max(image.getAttribute('width'), image.getAttribute('height'));
        // A counting pixel, or the blur that stands in for a lazy picture.
        const isFiller = side > 0 && side <= (lazy ? 48 : 1);
        const shown = isFiller ? undefined : image.currentSrc;
        tell(largest || lazy, nameOf(image), lazy ? undefined : shown);
        if (!largest && !isFiller && (!lazy || image.complete)) {
            tell(image.getAttribute('src'), nameOf(image));
        }
    }

    function readLink(link) {
        const address = link.getAttribute('href');
        const image = link.querySelector('img');
        const isFile = link.hasAttribute('download') || /^(image|model)\//.test(link.getAttribute('type'));
        if (isFile || FILE_ENDING.test(address)) {
            const words = FILE_ENDING.test(address) ? '' : link.textContent;
            const name = nameOf(link) || link.getAttribute('download') || (image && nameOf(image)) || words;
            tell(address, name, image && image.getAttribute('src'), {isFile, isLink: true});
        }
    }

    const readEmbed = (element) => {
        const address = firstOf(element, ['data', 'src']);
        return FILE_ENDING.test(address) && tell(address, nameOf(element));
    };

    const READERS = new Map(Object.entries({
        img: readImage,
        a: readLink,
        area: readLink,
        object: readEmbed,
        embed: readEmbed,
        'a-asset-item': readEmbed,
        'model-viewer': (viewer) => tell(firstOf(viewer, ['src', 'data-src']), nameOf(viewer), viewer.getAttribute('poster')),
        source(source) {
            const image = source.parentElement && source.parentElement.querySelector('img');
            return image ? tell(largestIn(firstOf(source, LAZY_SETS)), nameOf(image)) : readEmbed(source);
        },
        image: (image) => tell(firstOf(image, ['href', 'xlink:href'])),
        input: (input) => tell(input.getAttribute('src'), nameOf(input)),
        meta: (meta) => /^(og:|twitter:)?image(:url|:secure_url|:src)?$/.test(firstOf(meta, ['property', 'name', 'itemprop'])) && tell(meta.content),
        link: (link) => (/image_src|apple-touch-icon/.test(link.rel) || link.as === 'image') && tell(link.getAttribute('href')),
        noscript: (noscript) => new DOMParser().parseFromString(noscript.textContent, 'text/html').querySelectorAll('img').forEach(readImage),
    }));

    function read(element) {
        const reader = READERS.get(element.localName);
        if (reader) {
            reader(element);
        }
        const lazy = firstOf(element, LAZY_BACKGROUNDS) || '';
        const backgrounds = [null, '::before', '::after'].map((part) => getComputedStyle(element, part).backgroundImage);
        urlsIn(backgrounds.join() + lazy).concat(lazy.includes('(') || !/[./]/.test(lazy) ? [] : lazy, element.getAttribute('poster')).forEach((address) => tell(address));
        if (element.shadowRoot) {
            watch(element.shadowRoot);
        }
    }

    // Short slices keep a long page scrolling smoothly.
    function work() {
        const end = performance.now() + SLICE_MS;
        timer = setTimeout(work, SLICE_MS);
        for (const element of waiting) {
            waiting.delete(element);
            read(element);
            if (performance.now() > end) {
                break;
            }
        }
        while (found.length > 0) {
            window.ReactNativeWebView.postMessage(JSON.stringify({page: location.href, found: found.splice(0, ${BATCH})}));
        }
        if (waiting.size === 0) {
            clearTimeout(timer);
            timer = 0;
        }
    }

    function queue(node, deep) {
        if (node.nodeType === Node.ELEMENT_NODE) {
            waiting.add(node);
        }
        if (deep && node.querySelectorAll) {
            node.querySelectorAll('*').forEach((element) => waiting.add(element));
        }
        timer = timer || setTimeout(work, 50);
    }

    const observer = new MutationObserver((changes) =>
        changes.forEach(({type, target, addedNodes}) => (type === 'attributes' ? queue(target) : addedNodes.forEach((node) => queue(node, true)))),
    );

    function watch(root) {
        const attributeFilter = ['src', 'href', 'poster', 'style', 'class', 'content'].concat(LAZY, LAZY_SETS, LAZY_BACKGROUNDS);
        observer.observe(root, {subtree: true, childList: true, attributeFilter});
        queue(root, true);
    }

    const onLoad = ({target}) => (target.sheet ? queue(document, true) : queue(target));

    if (window.stopScenelarkScan) {
        window.stopScenelarkScan();
    }
    window.stopScenelarkScan = () => {
        observer.disconnect();
        clearTimeout(timer);
        document.removeEventListener('load', onLoad, true);
    };
    document.addEventListener('load', onLoad, true);
    // What the page shows comes before what its head names.
    queue(document.body || document, true);
    watch(document);
})()`;
