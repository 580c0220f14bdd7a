import {RESET_CODE, resetRequestSchema, resetSchema, signedInSchema} from '../../src/core/account/schema.js';
import {createResetCodes} from './resetCodes.js';

const HOUR = 3600;

export function addResetRoutes(context, {users, devices}) {
    const {route, limits} = context;
    const codes = createResetCodes(context, users);
    const mails = limits.define('reset-mail', {points: 5, seconds: HOUR, message: 'Too many codes were sent to this address'});
    const hourlyGuesses = limits.define('reset-guess-hour', {points: 6, seconds: HOUR});
    const dailyGuesses = limits.define('reset-guess-day', {points: 15, seconds: 24 * HOUR});

    route({
        method: 'post',
        path: '/auth/reset/request',
        summary: 'E-mail a code for choosing a new password',
        description: `The answer is the same whether or not the e-mail has an account. A code works once, for ${RESET_CODE.minutes} minutes, and replaces the one before.`,
        auth: 'none',
        limit: limits.define('reset-mail-address', {points: 200, seconds: HOUR}),
        body: resetRequestSchema,
        async handler({body: {email}}) {
            await mails.consume(email);
            await codes.send(email);
        },
    });

    route({
        method: 'post',
        path: '/auth/reset',
        summary: 'Set a new password with a code, sign out every device, and sign in',
        auth: 'none',
        limit: limits.define('reset-guess-address', {points: 200, seconds: HOUR}),
        body: resetSchema,
        response: signedInSchema,
        errors: {400: 'A field is wrong, or the code is wrong, used or expired'},
        async handler({body}) {
            await hourlyGuesses.consume(body.email);
            await dailyGuesses.consume(body.email);
            return codes.redeem(body, async (user, transaction) => {
                await users.setPassword(user, body.password, transaction);
                await devices.signOutAll(user.id, transaction);
                // The mailbox's owner has shown who they are, so earlier wrong passwords no longer keep them out.
                await limits.forget(body.email, transaction);
                return devices.signIn(user, body.device, transaction);
            });
        },
    });
}
