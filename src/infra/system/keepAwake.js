import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

let holders = 0;

// Android refuses both calls while it has no activity, and then there is no screen to keep on.
const ignore = () => {};

/** @type {import('core/ports/system').KeepAwake} */
export function keepAwake() {
    const tag = `holder ${++holders}`;
    activateKeepAwakeAsync(tag).catch(ignore);
    return () => {
        deactivateKeepAwake(tag).catch(ignore);
    };
}
