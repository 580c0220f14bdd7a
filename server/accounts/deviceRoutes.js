import * as z from 'zod';
import {deviceSchema} from '../../src/core/account/schema.js';
import {notFound} from '../http/errors.js';

export function addDeviceRoutes({route, sequelize}, {devices}) {
    route({
        method: 'get',
        path: '/account/devices',
        summary: 'List the signed-in devices, the last to sync first',
        response: z.object({devices: z.array(deviceSchema)}),
        handler: async ({user, device}) => ({devices: (await devices.list(user.id)).map((listed) => ({...listed, current: listed.id === device.id}))}),
    });

    route({
        method: 'delete',
        path: '/account/devices/:id',
        summary: 'Sign a device out',
        async handler({user, params}) {
            if (!(await sequelize.transaction((transaction) => devices.signOut(user.id, params.id, transaction)))) {
                throw notFound('That device');
            }
        },
    });
}
