import {addAccountRoutes} from './accountRoutes.js';
import {addAuthRoutes} from './authRoutes.js';
import {addRoleCommands} from './commands.js';
import {addDeviceRoutes} from './deviceRoutes.js';
import {createDevices} from './devices.js';
import {defineAccountModels} from './models.js';
import {addResetRoutes} from './resetRoutes.js';
import {createRestores} from './restores.js';
import {createTokens} from './tokens.js';
import {createUsers} from './users.js';

export function setUpAccounts(context) {
    defineAccountModels(context.sequelize);
    const tokens = createTokens(context);
    const devices = createDevices(context, tokens);
    const users = createUsers(context, {devices, restores: createRestores(context)});

    for (const add of [addAuthRoutes, addResetRoutes, addAccountRoutes, addDeviceRoutes, addRoleCommands]) {
        add(context, {users, devices, tokens});
    }
    context.jobs.define('devices-sweep', devices.removeExpired, {cron: '17 3 * * *'});

    return {accounts: {authenticate: tokens.authenticate, recordSync: devices.recordSync}};
}
