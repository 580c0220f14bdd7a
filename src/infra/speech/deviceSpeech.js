import {speak, stop} from 'expo-speech';

/** @type {import('core/ports/speech').Speech} */
export const deviceSpeech = {
    speak: (text) =>
        new Promise((resolve, reject) => {
            // With a session of its own, iOS speaks although the ring switch is on silent, and lowers a video's sound meanwhile.
            speak(text, {useApplicationAudioSession: false, onDone: () => resolve(), onStopped: () => resolve(), onError: reject});
        }),
    stop: () => stop(),
};
