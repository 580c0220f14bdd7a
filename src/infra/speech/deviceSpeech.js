import {speak, stop} from 'expo-speech';

/** @type {import('core/ports/speech').Speech} */
export const deviceSpeech = {
    speak: (text) =>
        new Promise((resolve, reject) => {
            // With a session of its own, iOS lowers other sound while it speaks.
            speak(text, {useApplicationAudioSession: false, onDone: () => resolve(), onStopped: () => resolve(), onError: reject});
        }),
    stop: () => stop(),
};
