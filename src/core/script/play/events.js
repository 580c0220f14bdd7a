import {ancestorsOf} from '../../scene/objects.js';

/** Hands one of Play's events to the scripts that it concerns. What happens to a part also happens to all that it is attached to. */
export function relayEvent({play, cast, post}, event) {
    const {type, objectId, otherId} = event;

    function tellAbout(id, aboutId) {
        const handle = cast.handleOf(aboutId);
        if (cast.handleOf(id)) {
            post({type, argsFor: (host) => [host.thingFor(handle)]}, [id, ...ancestorsOf(play.scene, id)]);
        }
    }

    switch (type) {
        case 'tap':
        case 'fall':
        case 'thrown':
        case 'lost':
            return tellAbout(objectId, objectId);
        case 'hit':
        case 'enter':
            tellAbout(objectId, otherId);
            return tellAbout(otherId, objectId);
        case 'counter': {
            const {name} = play.scene.settings().counters.find(({id}) => id === event.counterId);
            return post({type, argsFor: () => [name, event.to]});
        }
        case 'stepBegins': {
            const number = cast.stepNumber(event.stepId);
            return post({type: 'step', argsFor: () => [number, cast.steps[number - 1].title]});
        }
    }
}
