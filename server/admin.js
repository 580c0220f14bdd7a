import {AppError} from '../src/core/errors.js';
import {createServer} from './createServer.js';
import {runProgram} from './runProgram.js';
import {readSettings} from './settings.js';

function helpFor(commands) {
    const lines = commands.map(({name, usage = '', summary}) => `  ${name} ${usage}\n      ${summary}`);
    return ['Usage: npm run admin -- <command>', '', ...lines].join('\n');
}

runProgram(async (environment) => {
    const [name = 'help', ...args] = process.argv.slice(2);
    const server = createServer({...readSettings(environment), logLevel: 'warn'});
    const {commands} = server.context;
    if (name === 'help' || name === '--help') {
        console.log(helpFor(commands));
        return;
    }
    const command = commands.find((candidate) => candidate.name === name);
    if (!command) {
        throw new AppError('usage', `There is no command "${name}".\n${helpFor(commands)}`);
    }
    try {
        await server.open();
        console.log((await command.run(args)) ?? 'Done.');
    } finally {
        await server.stop();
    }
});
