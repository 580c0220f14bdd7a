import {accountDeletionSchema, passwordChangeSchema, profileSchema, userSchema} from '../../src/core/account/schema.js';
import {createClosing} from './closing.js';

// Not 401, which tells a client that its token has expired.
const WRONG_PASSWORD = 403;
const PASSWORD_ERRORS = {[WRONG_PASSWORD]: 'The password is wrong', 429: 'Too many wrong passwords'};

export function addAccountRoutes(context, {users, devices}) {
    const {route, models} = context;
    const closeAccount = createClosing(context, devices);

    route({method: 'get', path: '/account', summary: 'Get the signed-in user', response: userSchema, handler: ({user}) => user});

    route({
        method: 'patch',
        path: '/account',
        summary: 'Change the display name',
        body: profileSchema,
        response: userSchema,
        async handler({user, body: {displayName}}) {
            await models.User.update({displayName}, {where: {id: user.id}});
            return {...user, displayName};
        },
    });

    route({
        method: 'put',
        path: '/account/password',
        summary: 'Change the password and sign out every other device',
        body: passwordChangeSchema,
        errors: PASSWORD_ERRORS,
        async handler({user: {email}, device, body, req}) {
            const proof = {email, password: body.currentPassword, field: 'currentPassword', address: req.ip, status: WRONG_PASSWORD};
            await users.withPassword(proof, async (user, transaction) => {
                await users.setPassword(user, body.newPassword, transaction);
                await devices.signOutOthers(user.id, device.id, transaction);
            });
        },
    });

    route({
        method: 'delete',
        path: '/account',
        summary: 'Delete the account',
        description: 'Its tokens and publications end at once. A job then removes all its records and files.',
        body: accountDeletionSchema,
        errors: PASSWORD_ERRORS,
        handler: ({user: {email}, body: {password}, req}) => users.withPassword({email, password, address: req.ip, status: WRONG_PASSWORD}, closeAccount),
    });
}
