import {useEffect, useState} from 'react';
import {spokenWords} from 'core/story/steps';
import {useAppActive, useToast} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {usePlayState} from '../usePlayState';

/** Once switched on, says each step as it begins. Gives `[on, setOn]`. */
export function useReadAloud(play, step) {
    const {speech} = usePorts();
    const toast = useToast();
    const isPlaying = usePlayState(play, (state) => state.status === 'playing');
    const active = useAppActive() && isPlaying;
    const [on, setOn] = useState(false);

    useEffect(() => {
        const words = spokenWords(step);
        if (!on || !active || !words) {
            return undefined;
        }
        let speaking = true;
        function release() {
            if (speaking) {
                speaking = false;
                play.input({type: 'holdStep', held: false});
            }
        }
        play.input({type: 'holdStep', held: true});
        speech.speak(words).then(release, () => {
            setOn(false);
            toast.show('This device can’t read aloud', {tone: 'warning', detail: 'Check that it has a text-to-speech voice.'});
        });
        return () => {
            release();
            speech.stop();
        };
    }, [on, active, step, play, speech, toast]);

    return [on, setOn];
}
