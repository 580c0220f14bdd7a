import {deviceSpeech} from 'infra/speech/deviceSpeech';

export const speechPorts = () => ({speech: deviceSpeech});
