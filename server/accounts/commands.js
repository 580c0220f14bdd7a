import {emailField, ROLES} from '../../src/core/account/schema.js';
import {AppError} from '../../src/core/errors.js';
import {parseInput} from '../../src/core/fields.js';

const [MEMBER, ...GRANTED] = ROLES;

export function addRoleCommands({command, models: {User}}, {users}) {
    const usage = `<email> ${GRANTED.join('|')}`;

    async function setRole([email, role], given) {
        if (!GRANTED.includes(role)) {
            throw new AppError('usage', `Name the account and the role: ${usage}`);
        }
        const user = await users.findByEmail(parseInput(emailField, email));
        if (!user) {
            throw new AppError('not_found', `No account has the e-mail ${email}.`);
        }
        await user.update({role: given ? role : MEMBER});
        return `${user.email} is now a ${user.role}.`;
    }

    command({name: 'grant', usage, summary: 'Give an account a role', run: (args) => setRole(args, true)});
    command({name: 'revoke', usage, summary: 'Take a role away', run: (args) => setRole(args, false)});
    command({
        name: 'roles',
        summary: 'List the accounts that have a role',
        async run() {
            const holders = await User.findAll({where: {role: GRANTED, closedAt: null}, order: ['email']});
            return holders.map(({email, role}) => `${email}\t${role}`).join('\n') || 'No account has a role.';
        },
    });
}
