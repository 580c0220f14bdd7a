import comfortaa from '@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf';
import inter from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import literata from '@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf';
import oswald from '@expo-google-fonts/oswald/600SemiBold/Oswald_600SemiBold.ttf';
import pacifico from '@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf';
import robotoMono from '@expo-google-fonts/roboto-mono/600SemiBold/RobotoMono_600SemiBold.ttf';
import {DEFAULT_FONT, missingCharacters, parseFont} from 'core/text/fonts';

const FILES = new Map(Object.entries({inter, literata, comfortaa, robotoMono, oswald, pacifico}));
const RETRY_MS = 3000;

const loading = new Map();

function loadFont(port, name) {
    if (!loading.has(name)) {
        loading.set(name, port.read(FILES.get(name)).then(parseFont));
        loading.get(name).catch(() => loading.delete(name));
    }
    return loading.get(name);
}

/**
 * The named font, followed by as many of the others as it takes to draw `content`.
 * @param {import('core/ports/fonts').Fonts} port
 */
export async function loadFonts(port, {font = DEFAULT_FONT, content = ''} = {}) {
    const fonts = [];
    for (const name of new Set([FILES.has(font) ? font : DEFAULT_FONT, ...FILES.keys()])) {
        fonts.push(await loadFont(port, name));
        if (missingCharacters(fonts, content).length === 0) {
            break;
        }
    }
    return fonts;
}

/** Like loadFonts, for a view. In a browser fonts come over the network, so a failure gives null and calls `retry` a little later. */
export function waitForFonts(port, text, retry) {
    return loadFonts(port, text).catch(() => {
        setTimeout(retry, RETRY_MS);
        return null;
    });
}
