import {parentPort, workerData} from 'node:worker_threads';

const {type, source, target} = workerData;
const {writeCopy} = await (type === 'glb' ? import('./model.js') : import('./video.js'));

parentPort.postMessage(await writeCopy(source, target));
