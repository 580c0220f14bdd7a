import {ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

const serviceOf = (key) => `scenelark.${key}`;

// iOS keeps keychain entries when the app is removed, but not its settings: an entry without this mark is a leftover.
const markOf = (key) => `hasSecret.${key}`;

/** @returns {import('core/ports/secrets').Secrets} */
export function createKeychainSecrets(settings) {
    return {
        async get(key) {
            if (!(await settings.get(markOf(key)))) {
                await resetGenericPassword({service: serviceOf(key)});
                return null;
            }
            const entry = await getGenericPassword({service: serviceOf(key)});
            return entry ? JSON.parse(entry.password) : null;
        },
        async set(key, value) {
            // The default accessibility would let a backup carry the tokens to another phone.
            await setGenericPassword(key, JSON.stringify(value), {service: serviceOf(key), accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY});
            await settings.set(markOf(key), true);
        },
        async remove(key) {
            await settings.remove(markOf(key));
            await resetGenericPassword({service: serviceOf(key)});
        },
    };
}
