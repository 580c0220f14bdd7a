import {once} from 'node:events';
import {runProgram} from './runProgram.js';
import {startServer} from './startServer.js';

runProgram(async (environment) => {
    const {context, stop} = await startServer(environment);
    // One request's forgotten promise must not end everyone else's.
    process.on('unhandledRejection', (err) => context.log.error({err}, 'Unhandled rejection'));

    const [signal] = await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    context.log.info({signal}, 'Stopping');
    await stop();
    process.exit(0);
});
