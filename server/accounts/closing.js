import {Op} from 'sequelize';

const PURGE = 'accounts-purge';

/**
 * Deleting an account has two steps. Closing is part of the request, and puts the account out of everyone's reach.
 * Purging is a job, which also runs every hour and so finishes whatever a crash left.
 * @returns {(user, transaction) => Promise<void>} closes an account
 */
export function createClosing({sequelize, models: {User}, events, jobs, limits}, devices) {
    const purge = (userId) =>
        sequelize.transaction(async (transaction) => {
            // The lock waits for the account's writes under way, so their rows are seen and purged too.
            const user = await User.findByPk(userId, {lock: true, transaction});
            if (user) {
                await events.emit('account.purge', {userId}, transaction);
                await limits.forget(userId, transaction);
                await limits.forget(user.email, transaction);
                await jobs.forget(userId, transaction);
                await user.destroy({transaction});
            }
        });

    async function purgeClosed() {
        const failures = [];
        for (const {id} of await User.findAll({attributes: ['id'], where: {closedAt: {[Op.ne]: null}}})) {
            await purge(id).catch((error) => failures.push(error));
        }
        if (failures.length > 0) {
            throw failures[0];
        }
    }

    jobs.define(PURGE, purgeClosed, {cron: '37 * * * *'});

    return async (user, transaction) => {
        await user.update({closedAt: new Date()}, {transaction});
        await devices.signOutAll(user.id, transaction);
        await events.emit('account.closing', {userId: user.id}, transaction);
        await jobs.send(PURGE, {}, {transaction});
    };
}
