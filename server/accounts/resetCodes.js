import {randomInt} from 'node:crypto';
import {addMinutes} from 'date-fns/addMinutes';
import {Op} from 'sequelize';
import {RESET_CODE} from '../../src/core/account/schema.js';
import {httpError} from '../http/errors.js';
import {hashSecret, matchesHash} from './hashing.js';

const SEND = 'accounts-send-reset-code';

const wrongCode = () => httpError(400, 'wrong_code', 'That code is wrong or has expired', {field: 'code'});

// The display name is left out: whoever signed up with this address chose it, and may not be the reader.
const letterWith = (code) => ({
    subject: 'Your Scenelark code',
    text: [
        `Your code is ${code}`,
        `Enter it in Scenelark to choose a new password. It works once, for ${RESET_CODE.minutes} minutes.`,
        "If you didn't ask for it, ignore this message. Your password stays as it is.",
    ].join('\n\n'),
});

/** An account has one code at a time. Neither the answers nor their timing tell whether an e-mail has an account. */
export function createResetCodes({sequelize, models: {ResetCode, User}, jobs, mail}, users) {
    // The code is made in the job, so the queue never holds it.
    jobs.define(SEND, async ({userId}) => {
        const user = userId && (await User.findOne({where: {id: userId, closedAt: null}}));
        if (user) {
            const code = String(randomInt(10 ** RESET_CODE.digits)).padStart(RESET_CODE.digits, '0');
            await ResetCode.upsert({userId, codeHash: await hashSecret(code), expiresAt: addMinutes(Date.now(), RESET_CODE.minutes)});
            await mail.send({to: user.email, ...letterWith(code)});
        }
    });

    return {
        send: async (email) => jobs.send(SEND, {userId: (await users.findByEmail(email))?.id}),

        /** Uses the code up and runs `work(user, transaction)`, or refuses. */
        async redeem({email, code}, work) {
            const user = await users.findByEmail(email);
            const issued = user && (await ResetCode.findOne({where: {userId: user.id, expiresAt: {[Op.gt]: new Date()}}}));
            if (!(await matchesHash(code, issued?.codeHash))) {
                throw wrongCode();
            }
            return sequelize.transaction(async (transaction) => {
                const locked = await User.findOne({where: {id: user.id, closedAt: null}, lock: transaction.LOCK.NO_KEY_UPDATE, transaction});
                if (!locked || !(await ResetCode.destroy({where: {userId: user.id, codeHash: issued.codeHash}, transaction}))) {
                    throw wrongCode();
                }
                return work(locked, transaction);
            });
        },
    };
}
