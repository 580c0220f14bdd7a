import isEqual from 'fast-deep-equal';
import {Box3, Group, Vector3} from 'three';
import {domainOf} from 'core/browser/address';
import {panelSize} from 'core/browser/panels';
import {disposeTree} from '../dispose';
import {livePanelsOf} from '../media/livePanels';
import {problemsOf} from '../media/problems';
import {loadFonts} from '../text/loadFonts';
import {createPanelFrame} from './panelFrame';
import {webPanelsOf} from './webPanels';

export function createWebPanelView({id, stage}) {
    const object3d = new Group();
    const panels = webPanelsOf(stage);
    let object;
    let built;
    let failedUrl;
    let written;

    function takeDown() {
        built?.live.remove();
        object3d.children.forEach(disposeTree);
        built = undefined;
    }

    function build({pageShape}) {
        takeDown();
        const size = panelSize(pageShape);
        const frame = createPanelFrame(size);
        const live = livePanelsOf(stage).add({id, plane: frame.plane, port: 'WebView', width: size.page.width, height: size.page.height});
        object3d.add(frame.object3d);
        built = {pageShape, size, frame, live};
    }

    async function write(words) {
        const fonts = await loadFonts(stage.fonts).catch(() => null);
        if (fonts && words === built?.words) {
            built.frame.write(fonts, words);
            stage.reshaped(id);
        }
    }

    function setFailed(url) {
        failedUrl = url;
        refresh();
    }

    function refresh() {
        const url = panels.pageOf(object);
        const domain = domainOf(url);
        const isOpen = panels.opened()?.id === id;
        failedUrl = isOpen ? undefined : failedUrl;
        const isAllowed = panels.isAllowed(object.url);
        const hasFailed = failedUrl === url || (isAllowed && !domain);
        const liveUrl = isAllowed && !isOpen && !hasFailed ? url : undefined;
        const words = {domain: domain || 'Web page', hint: isAllowed ? 'Tap to open' : 'Tap to load'};

        if (liveUrl !== built.liveUrl) {
            built.liveUrl = liveUrl;
            built.live.remount();
            built.live.set(liveUrl && {url, label: domain, onError: () => setFailed(url)});
        }
        if (!isEqual(words, built.words)) {
            built.words = words;
            written = write(words);
        }
        problemsOf(stage).set(id, hasFailed && {message: 'The page couldn’t be loaded', retry: () => setFailed(undefined)});
    }

    const stopListening = panels.subscribe(refresh);
    return {
        object3d,
        update(next) {
            object = next;
            if (!built || built.pageShape !== next.pageShape) {
                build(next);
            }
            refresh();
        },
        /** The plane that the page lies on. */
        plane: () => built.frame.plane,
        bounds: () => new Box3().setFromCenterAndSize(new Vector3(), new Vector3(built.size.width, built.size.height, built.size.depth)),
        ready: () => written,
        dispose() {
            stopListening();
            takeDown();
            problemsOf(stage).set(id, null);
        },
    };
}
