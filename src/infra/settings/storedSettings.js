import AsyncStorage from '@react-native-async-storage/async-storage';

/** @type {import('core/ports/settings').Settings} */
export const storedSettings = {
    get: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
    set: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: (key) => AsyncStorage.removeItem(key),
};
