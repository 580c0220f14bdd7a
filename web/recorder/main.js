import {call} from './app';
import {canEncode, encodeTake} from './encodeTake';
import {soundCodec} from './soundtrack';

async function run() {
    const take = await call('begin', {canEncode: await canEncode(), canAddSound: Boolean(await soundCodec())});
    if (take) {
        await call('finish', await encodeTake(take, document.querySelector('canvas')));
    }
}

run().catch((error) => call('fail', {cause: String(error)}));
