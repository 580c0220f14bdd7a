import {createRoot} from 'react-dom/client';
import WebGL from 'three/addons/capabilities/WebGL.js';
import {AppError} from 'core/errors';
import {createScene, entriesFromWire} from 'core/scene';
import {AppFrame, OverlayHost} from 'app/components';
import {PlayScreen} from 'app/play/PlayScreen';
import {PortsProvider} from 'app/providers/PortsProvider';
import {ThemeProvider} from 'app/theme';
import {createHttpLoader} from '../adapters/httpLoader';
import {loadFonts} from '../adapters/loadFonts';
import {playerPorts} from './playerPorts';

// The browser keeps the page itself clear of a phone's notch and home bar.
const INSETS = {top: 0, right: 0, bottom: 0, left: 0};

/** Gives the function that plays a snapshot in an element, on the app's own Play screen, and resolves at Stop. */
export function createPlayer({snapshot, fetcher}) {
    if (!WebGL.isWebGL2Available()) {
        throw new AppError('no_webgl', 'This browser can’t show 3D scenes. Open the link in another browser.');
    }
    const scene = createScene(entriesFromWire(snapshot));
    const loader = createHttpLoader(fetcher);
    let fonts;

    return (element, {onReady}) => {
        function announce() {
            onReady();
            // Any sooner, the fonts would hold the scene up. Until they come, page.css stands in for them.
            fonts ??= loadFonts().catch(console.warn);
        }
        let root;
        const stopped = new Promise((onExit, onUncaughtError) => {
            root = createRoot(element, {onUncaughtError});
            root.render(
                <PortsProvider ports={playerPorts}>
                    <ThemeProvider>
                        <AppFrame insets={INSETS}>
                            <OverlayHost>
                                <PlayScreen title={snapshot.title} onReady={announce} {...{scene, loader, onExit}} />
                            </OverlayHost>
                        </AppFrame>
                    </ThemeProvider>
                </PortsProvider>,
            );
        });
        return stopped.finally(() => root.unmount());
    };
}
