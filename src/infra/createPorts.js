import uuid from 'react-native-uuid';
import {createApi} from './api/createApi';
import {openRepositories} from './database/openRepositories';
import {createSockets} from './live/createSockets';

/**
 * Joins a platform's own adapters with those that every platform shares.
 * @param {string} serverUrl
 * @param {((options: {serverUrl: string}) => object)[]} groups each makes some of the platform's ports
 */
export function createPorts(serverUrl, groups) {
    const platform = Object.assign({serverUrl, newId: () => uuid.v4()}, ...groups.map((group) => group({serverUrl})));
    return {...platform, api: createApi(platform), sockets: createSockets(serverUrl), openRepositories: (userId) => openRepositories(platform, userId)};
}
