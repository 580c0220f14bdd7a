import {createHash, randomBytes} from 'node:crypto';
import {uuidOfHash} from '../../src/core/uuidOfHash.js';

/** An id is public. It is made from a key that only the account's devices hold, so only they can claim it once the server has lost it. */
export function identityOf({recoveryKey, createdAt}) {
    const hash = createHash('sha256').update(JSON.stringify([recoveryKey, new Date(createdAt)]));
    return {id: uuidOfHash(hash.digest('hex')), recoveryKey, createdAt};
}

export const newIdentity = () => identityOf({recoveryKey: randomBytes(32).toString('hex'), createdAt: new Date()});
