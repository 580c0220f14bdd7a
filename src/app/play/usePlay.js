import {useEffect, useState} from 'react';
import {useLatest} from 'app/components';
import {createPlay} from 'core/play/createPlay';
import {meshesOf} from 'stage/physics/meshesOf';
import {stagePlay} from 'stage/physics/stagePlay';

/**
 * Plays a scene on a stage for as long as the component lives, then shows it as it was. `play` is null until the
 * models have loaded, since colliders are made from them. `round` counts restarts.
 */
export function usePlay(stage, scene, systems) {
    const [round, setRound] = useState(0);
    const [started, setStarted] = useState({play: null, round});
    const latestSystems = useLatest(systems);

    useEffect(() => {
        let isWanted = true;
        let play;
        let leaveStage;
        function begin() {
            play = createPlay(scene, {meshesOf: (id) => meshesOf(stage, id), systems: latestSystems.current});
            leaveStage = stagePlay(stage, play);
            play.start();
            setStarted({play, round});
        }
        stage
            .whenReady()
            .then(() => isWanted && begin())
            .catch((error) => setStarted({play: null, round, error}));
        return () => {
            isWanted = false;
            stage.touch.cancel();
            play?.stop();
            leaveStage?.();
            stage.show(scene);
        };
    }, [stage, scene, round, latestSystems]);

    return {...started, restart: () => setRound(round + 1)};
}
