import {UniqueConstraintError} from 'sequelize';
import {httpError} from '../http/errors.js';
import {hashSecret, matchesHash} from './hashing.js';
import {identityOf, newIdentity} from './identity.js';

const MINUTE = 60;

export function createUsers({sequelize, models: {ResetCode, User}, limits, events}, {devices, restores}) {
    // Only wrong passwords count. One stranger can't lock an account, and one pupil can't lock out a class.
    const guessesAtAddress = limits.define('password-address', {points: 400, seconds: 15 * MINUTE});
    const guessesAtPair = limits.define('password-pair', {points: 10, seconds: 15 * MINUTE});
    const guessesAtAccount = limits.define('password-account', {points: 100, seconds: 60 * MINUTE});

    const findByEmail = (email) => User.findOne({where: {email, closedAt: null}});

    return {
        findByEmail,

        async signUp({email, password, displayName, device, formerAccount}) {
            const passwordHash = await hashSecret(password);
            try {
                return await sequelize.transaction(async (transaction) => {
                    const former = formerAccount && identityOf(formerAccount);
                    const isBack = former && (await restores.wasLost(former, transaction));
                    const user = await User.create({email, displayName, passwordHash, ...(isBack ? former : newIdentity())}, {transaction});
                    if (isBack) {
                        await events.emit('accounts.restored', {userId: user.id}, transaction);
                    }
                    return devices.signIn(user, device, transaction);
                });
            } catch (error) {
                throw error instanceof UniqueConstraintError ? httpError(409, 'email_taken', 'This e-mail already has an account', {field: 'email'}) : error;
            }
        },

        async setPassword(user, password, transaction) {
            await user.update({passwordHash: await hashSecret(password)}, {transaction});
            await ResetCode.destroy({where: {userId: user.id}, transaction});
        },

        /** Runs `work(user, transaction)` if the password is right, and refuses with `status` if not. */
        async withPassword({email, password, address, status, field = 'password'}, work) {
            const wrongPassword = () => httpError(status, 'wrong_password', 'Wrong password', {field});

            // Counted first and given back after, so guesses sent all at once are counted too.
            await guessesAtPair.consume(email, address);
            await guessesAtAddress.consume(address);
            await guessesAtAccount.consume(email);
            const found = await findByEmail(email);
            if (!(await matchesHash(password, found?.passwordHash))) {
                throw wrongPassword();
            }
            await Promise.all([guessesAtPair.reset(email, address), guessesAtAddress.refund(address), guessesAtAccount.refund(email)]);

            return sequelize.transaction(async (transaction) => {
                // The password may have changed, or the account closed, while the hash was compared.
                const where = {id: found.id, passwordHash: found.passwordHash, closedAt: null};
                const user = await User.findOne({where, lock: transaction.LOCK.NO_KEY_UPDATE, transaction});
                if (!user) {
                    throw wrongPassword();
                }
                return work(user, transaction);
            });
        },
    };
}
