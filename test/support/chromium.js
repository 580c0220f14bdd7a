import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {SetupError} from '../../dev/services/SetupError.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

// The unseen address bar's pop-ups take over a second of CPU in each new window.
const COSTLY_FEATURES = 'WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI,InitialWebUI,SpareRendererForSitePerProcess';
// Chromium reads only the last such list, so ours repeats what matters of Playwright's.
const UNWANTED_FEATURES =
    'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,LensOverlay,MediaRouter,PaintHolding,' +
    'ThirdPartyStoragePartitioning,AvoidCorsURLLoaderRestartOnRedirect,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch';

/** Playwright's launch options for the machine's own Chromium, with WebGL drawn in software. */
export function chromiumOptions() {
    const {CHROMIUM_PATH, PATH} = process.env;
    const places = CHROMIUM_PATH ? [CHROMIUM_PATH] : NAMES.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name)));
    const executablePath = places.find(existsSync);
    if (!executablePath) {
        throw new SetupError('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
    }
    // Only WebGL goes through SwiftShader: the page itself is cheaper to composite without it.
    return {
        executablePath,
        args: [
            '--use-angle=swiftshader-webgl',
            '--enable-unsafe-swiftshader',
            '--disable-gpu-compositing',
            `--disable-features=${COSTLY_FEATURES},${UNWANTED_FEATURES}`,
        ],
    };
}
