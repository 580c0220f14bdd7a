import {parentPort} from 'node:worker_threads';

// A failure ends the worker, so that what a bad file left behind can't spoil the next.
parentPort.on('message', async ({type, source, target}) => {
    const {writeCopy} = await (type === 'glb' ? import('./model.js') : import('./video.js'));
    parentPort.postMessage(await writeCopy(source, target));
});
