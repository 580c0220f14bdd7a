import {countOf} from '../../src/core/numbers.js';

/** A restored backup lacks the accounts made after it. Their devices keep their work under the account's id, so signing up again gives that id back. */
export function createRestores({sql, sequelize, events, command, models: {User}}) {
    command({
        name: 'after-restore',
        summary: 'Have devices send again what they synced after the backup was made',
        run: () =>
            sequelize.transaction(async (transaction) => {
                // Accounts don't commit quite in the order in which they were made.
                await sql(`INSERT INTO restores (lost) SELECT tstzrange(max(created_at) - interval '1 minute', now()) FROM users`, [], transaction);
                await events.emit('accounts.restored', {}, transaction);
                return `The devices of ${countOf(await User.count({transaction}), 'account')} will compare their scenes with the server’s.`;
            }),
    });

    return {
        async wasLost({id, createdAt}, transaction) {
            const query = 'SELECT FROM restores WHERE lost @> $2::timestamptz AND NOT EXISTS (SELECT FROM users WHERE id = $1)';
            return (await sql(query, [id, createdAt], transaction)).length > 0;
        },
    };
}
