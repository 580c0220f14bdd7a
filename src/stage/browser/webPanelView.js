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
        const live = livePanelsOf(stage).add({id, plane: frame.plane, content: 'page', width: size.page.width, height: size.page.height});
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

    const callbacks = {
        onError: () => setFailed(panels.pageOf(object)),
        // A page that was left on a failure goes back to where it was opened.
        onClose(url) {
            panels.close(url);
            return url || built.live.remount();
        },
    };

    function refresh() {
        const url = panels.pageOf(object);
        const domain = domainOf(url);
        const isFlat = panels.isOpen(object);
        failedUrl = isFlat ? undefined : failedUrl;
        const isAllowed = panels.isAllowed(object.url);
        const hasFailed = failedUrl === url || (isAllowed && !domain);
        const address = isAllowed && !hasFailed ? object.url : undefined;
        const words = {domain: domain || 'Web page', hint: isAllowed ? 'Tap to open' : 'Tap to load'};

        if (address !== built.address) {
            built.address = address;
            built.live.remount();
        }
        built.live.set(address && {url, ...callbacks}, {isFlat});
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
            if (panels.isOpen(object)) {
                panels.close();
            }
            takeDown();
            problemsOf(stage).set(id, null);
        },
    };
}
