import {refreshSchema, signedInSchema, signInSchema, signUpSchema, tokensSchema} from '../../src/core/account/schema.js';
import {unauthorized} from '../http/errors.js';

export function addAuthRoutes({route, limits, sequelize}, {users, devices, tokens}) {
    route({
        method: 'post',
        path: '/auth/signup',
        summary: 'Create an account and sign in',
        auth: 'none',
        // A whole school may share one address.
        limit: limits.define('signup', {points: 1000, seconds: 3600, message: 'Too many new accounts from this network'}),
        body: signUpSchema,
        status: 201,
        response: signedInSchema,
        errors: {409: 'The e-mail already has an account'},
        handler: ({body}) => users.signUp(body),
    });

    route({
        method: 'post',
        path: '/auth/login',
        summary: 'Sign in',
        auth: 'none',
        limit: limits.define('login', {points: 2000, seconds: 900}),
        body: signInSchema,
        response: signedInSchema,
        errors: {401: 'The password is wrong, or the e-mail has no account', 429: 'Too many attempts'},
        handler: ({body: {email, password, device}, req}) =>
            users.withPassword({email, password, address: req.ip, status: 401}, (user, transaction) => devices.signIn(user, device, transaction)),
    });

    route({
        method: 'post',
        path: '/auth/refresh',
        summary: 'Trade a refresh token for a new pair',
        description: 'The old pair ends when either new token is first used, so a call whose reply was lost can be repeated.',
        auth: 'none',
        body: refreshSchema,
        response: tokensSchema,
        errors: {401: 'The refresh token has ended: sign in again'},
        async handler({body}) {
            const pair = await tokens.refresh(body.refreshToken);
            if (!pair) {
                throw unauthorized();
            }
            return pair;
        },
    });

    route({
        method: 'post',
        path: '/auth/logout',
        summary: "End this device's tokens",
        async handler({user, device}) {
            await sequelize.transaction((transaction) => devices.signOut(user.id, device.id, transaction));
        },
    });
}
