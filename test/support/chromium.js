import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {SetupError} from '../../dev/services/SetupError.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Playwright's launch options for the machine's own Chromium, with WebGL drawn in software. */
export function chromiumOptions() {
    const {CHROMIUM_PATH, PATH} = process.env;
    const places = CHROMIUM_PATH ? [CHROMIUM_PATH] : NAMES.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name)));
    const executablePath = places.find(existsSync);
    if (!executablePath) {
        throw new SetupError('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
    }
    // Only WebGL goes through SwiftShader: compositing the whole page with it costs several times the CPU.
    return {executablePath, args: ['--use-angle=swiftshader-webgl', '--enable-unsafe-swiftshader', '--disable-gpu-compositing']};
}
