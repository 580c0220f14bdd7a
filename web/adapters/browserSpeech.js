const STOPPED = ['canceled', 'interrupted'];

/** @type {import('core/ports/speech').Speech} */
export const browserSpeech = {
    speak: (text) =>
        new Promise((resolve, reject) => {
            const utterance = new SpeechSynthesisUtterance(text);
            utterance.onend = () => resolve();
            utterance.onerror = ({error}) => (STOPPED.includes(error) ? resolve() : reject(new Error(error)));
            window.speechSynthesis.speak(utterance);
        }),
    // The browsers inside some chat apps, where links get opened, have no speech at all.
    stop: () => window.speechSynthesis?.cancel(),
};
