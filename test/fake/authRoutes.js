import {randomBytes, randomInt, randomUUID} from 'node:crypto';
import {httpError, unauthorized} from '../../server/http/errors.js';
import {refreshSchema, resetRequestSchema, resetSchema, signInSchema, signUpSchema} from '../../src/core/account/schema.js';
import {checkPassword, removeWhere, signOutAll} from './fakeAccounts.js';

export function addRoutes({route, state}) {
    const {users, callers} = state;

    function issueTokens({user, device}) {
        const tokens = {accessToken: randomUUID(), refreshToken: randomUUID()};
        callers.set(tokens.accessToken, {user, device, refreshToken: tokens.refreshToken});
        return tokens;
    }

    function signIn(user, description = {kind: 'other', name: 'Unnamed device'}) {
        const device = {id: randomUUID(), ...description};
        state.deviceTimes.set(device, {createdAt: new Date(), lastSyncAt: null});
        return {user, ...issueTokens({user, device})};
    }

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
            const user = {id: randomUUID(), email, displayName, role: 'member', createdAt: new Date(), recoveryKey: randomBytes(32).toString('hex')};
            users.set(email, {user, password});
            return signIn(user, device);
        },
    });

    route({
        method: 'post',
        path: '/auth/login',
        auth: 'none',
        body: signInSchema,
        handler: ({body}) => signIn(checkPassword(state, body, {status: 401}).user, body.device),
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
        method: 'post',
        path: '/auth/reset/request',
        auth: 'none',
        body: resetRequestSchema,
        handler({body: {email}}) {
            if (users.has(email)) {
                users.get(email).resetCode = String(randomInt(100000, 1000000));
                state.mail.push({to: email, text: `Your code is ${users.get(email).resetCode}`});
            }
        },
    });

    route({
        method: 'post',
        path: '/auth/reset',
        auth: 'none',
        body: resetSchema,
        handler({body: {email, code, password, device}}) {
            if (users.get(email)?.resetCode !== code) {
                throw httpError(400, 'wrong_code', 'That code is wrong or has expired', {field: 'code'});
            }
            const {user} = Object.assign(users.get(email), {password, resetCode: null});
            signOutAll(state, user);
            return signIn(user, device);
        },
    });
}
