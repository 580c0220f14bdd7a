import {useFonts} from 'expo-font';
import {App} from 'app/App';
import {screenFonts} from 'app/theme/fonts';
import {createDevicePorts} from './index';

// Babel writes the address in, as metro.config.js checked it.
const ports = createDevicePorts(process.env.SCENELARK_SERVER_URL);

/** The app on a phone's ports. Should the fonts fail to load, it runs in the system's. */
export function PhoneApp() {
    const [loaded, failure] = useFonts(screenFonts);
    return loaded || failure ? <App ports={ports} /> : null;
}
