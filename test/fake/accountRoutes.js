import {notFound} from '../../server/http/errors.js';
import {accountDeletionSchema, passwordChangeSchema, profileSchema} from '../../src/core/account/schema.js';
import {MB} from '../../src/core/limits.js';
import {checkPassword, removeWhere, signOutAll} from './fakeAccounts.js';
import {clearHistory} from './fakeScenes.js';

// It is only reported. The 413 switch stands for a full account.
const QUOTA_BYTES = 1024 * MB;

export function addRoutes({route, state}) {
    const {users, callers, scenes, assets} = state;
    const ownedBy = (user, map) => [...map.values()].filter(({ownerId}) => ownerId === user.id);
    const devicesOf = (user) => [...new Set([...callers.values()].flatMap((caller) => (caller.user === user ? caller.device : [])))];

    const storageOf = ({user}) => ({
        usedBytes: ownedBy(user, assets).reduce((sum, {bytes}) => sum + bytes, 0),
        sceneBytes: ownedBy(user, scenes).reduce((sum, {versions, oldestVersion}) => sum + JSON.stringify(versions.slice(oldestVersion - 1)).length, 0),
        quotaBytes: QUOTA_BYTES,
        sceneQuotaBytes: QUOTA_BYTES,
    });

    function clearAllHistory({user}) {
        ownedBy(user, scenes).forEach(clearHistory);
        return storageOf({user});
    }

    function changePassword({user, device, body}) {
        checkPassword(state, {...user, password: body.currentPassword}, {field: 'currentPassword'}).password = body.newPassword;
        signOutAll(state, user, device);
    }

    const listDevices = ({user, device}) => ({devices: devicesOf(user).map((each) => ({...each, ...state.deviceTimes.get(each), current: each === device}))});

    function signOutDevice({user, params}) {
        if (!devicesOf(user).some(({id}) => id === params.id)) {
            throw notFound('That device');
        }
        removeWhere(callers, ({device}) => device.id === params.id);
    }

    function deleteAccount({user, body}) {
        checkPassword(state, {...user, ...body});
        users.delete(user.email);
        signOutAll(state, user);
        [scenes, assets].forEach((map) => removeWhere(map, ({ownerId}) => ownerId === user.id));
    }

    route({method: 'get', path: '/account', handler: ({user}) => user});
    route({method: 'patch', path: '/account', body: profileSchema, handler: ({user, body}) => Object.assign(user, body)});
    route({method: 'delete', path: '/account', body: accountDeletionSchema, handler: deleteAccount});
    route({method: 'put', path: '/account/password', body: passwordChangeSchema, handler: changePassword});
    route({method: 'get', path: '/account/devices', handler: listDevices});
    route({method: 'delete', path: '/account/devices/:id', handler: signOutDevice});
    route({method: 'get', path: '/account/storage', handler: storageOf});
    route({method: 'delete', path: '/account/history', handler: clearAllHistory});
}
