import {browserSpeech} from '../../../web/adapters/browserSpeech.js';

export const speechPorts = () => ({speech: browserSpeech});
