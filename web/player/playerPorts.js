import {browserSpeech} from '../adapters/browserSpeech';
import {browserFonts} from '../adapters/fonts';
import {keepAwake} from '../adapters/keepAwake';
import {pointerExtras} from '../adapters/pointerExtras';
import {VideoView} from '../adapters/VideoView';
import {WebView} from '../adapters/WebView';

/** The ports that Play needs, as a browser has them. */
export const playerPorts = {fonts: browserFonts, speech: browserSpeech, keepAwake, pointerExtras, VideoView, WebView};
