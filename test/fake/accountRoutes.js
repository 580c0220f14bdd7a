import {randomUUID} from 'node:crypto';
import {httpError, unauthorized} from '../../server/http/errors.js';
import {accountDeletionSchema, refreshSchema, signInSchema, signUpSchema} from '../../src/core/account/schema.js';

/** `state.users` holds `{user, password}` by e-mail, and `state.callers` holds `{user, device, refreshToken}` by access token. */
export function addRoutes({route, state: {users, callers, scenes, assets}}) {
    const removeWhere = (map, isUnwanted) => map.forEach((value, key) => isUnwanted(value) && map.delete(key));

    function issueTokens({user, device}) {
        const tokens = {accessToken: randomUUID(), refreshToken: randomUUID()};
        callers.set(tokens.accessToken, {user, device, refreshToken: tokens.refreshToken});
        return tokens;
    }

    const signIn = (user, device = {kind: 'other', name: 'Unnamed device'}) => ({user, ...issueTokens({user, device: {id: randomUUID(), ...device}})});

    route({
        method: 'post',
        path: '/auth/signup',
        auth: 'none',
        body: signUpSchema,
        status: 201,
        handler({body: {email, password, displayName, device}}) {
            if (users.has(email)) {
                throw httpError(409, 'email_taken', 'That e-mail already has an account', {field: 'email'});
            }
            const user = {id: randomUUID(), email, displayName, role: 'member', createdAt: new Date()};
            users.set(email, {user, password});
            return signIn(user, device);
        },
    });

    route({
        method: 'post',
        path: '/auth/login',
        auth: 'none',
        body: signInSchema,
        handler({body: {email, password, device}}) {
            if (users.get(email)?.password !== password) {
                throw httpError(401, 'wrong_password', 'Wrong password', {field: 'password'});
            }
            return signIn(users.get(email).user, device);
        },
    });

    route({
        method: 'post',
        path: '/auth/refresh',
        auth: 'none',
        body: refreshSchema,
        handler({body}) {
            const caller = [...callers.values()].find(({refreshToken}) => refreshToken === body.refreshToken);
            if (!caller) {
                throw unauthorized();
            }
            removeWhere(callers, (other) => other !== caller && other.device === caller.device);
            return issueTokens(caller);
        },
    });

    route({method: 'post', path: '/auth/logout', handler: ({device}) => removeWhere(callers, (caller) => caller.device === device)});

    route({
        method: 'delete',
        path: '/account',
        body: accountDeletionSchema,
        handler({user, body}) {
            if (users.get(user.email).password !== body.password) {
                throw httpError(403, 'wrong_password', 'Wrong password', {field: 'password'});
            }
            users.delete(user.email);
            removeWhere(callers, (caller) => caller.user === user);
            [scenes, assets].forEach((map) => removeWhere(map, ({ownerId}) => ownerId === user.id));
        },
    });
}
