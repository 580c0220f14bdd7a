import {create} from 'zustand';

const KEY = 'settings';

/** This device's remembered choices. `update(patch)` sets any of them; a feature gives its own keys their defaults. */
export const useSettings = create((set) => ({colorScheme: 'system', textScale: 1, update: (patch) => set(patch)}));

/** Unreadable settings leave the defaults in place. */
export async function loadSettings({settings}) {
    useSettings.setState({...(await settings.get(KEY).catch(() => null))});
}

/** Stores each change. One that can't be stored still holds until the app closes. Returns the function that stops. */
export const keepSettings = ({settings}) => useSettings.subscribe(({update, ...choices}) => settings.set(KEY, choices).catch(() => {}));
