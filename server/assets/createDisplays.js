import {stat} from 'node:fs/promises';
import {DISPLAY_COPY, ORIGINAL} from './createStorage.js';
import {makeDisplayCopy} from './display/index.js';

const JOB = 'assets-prepare';
const MOST_ATTEMPTS = 5;

/** Makes each asset's display copy, once, in a job. */
export function createDisplays({jobs, log, onStart}, {Asset, storage}) {
    const request = ({ownerId, id}, transaction) => jobs.send(JOB, {ownerId, id}, {transaction});

    async function convert({type, storageKey}) {
        const facts = await storage.writeWhole(storageKey, DISPLAY_COPY, (target) => makeDisplayCopy(type, storage.pathOf(storageKey, ORIGINAL), target));
        const {size} = await stat(storage.pathOf(storageKey, DISPLAY_COPY));
        return {state: 'ready', displayFile: DISPLAY_COPY, display: {...facts, bytes: size}};
    }

    async function outcomeOf(asset) {
        try {
            return await convert(asset);
        } catch (error) {
            // A full or missing disk says nothing about the file, so the job is tried again.
            if (error.syscall || /No space left/.test(error.message)) {
                await asset.decrement('attempts');
                throw error;
            }
            log.warn({err: error, assetId: asset.id}, "A display copy couldn't be made");
            return {state: 'failed'};
        }
    }

    async function prepare({ownerId, id}) {
        const asset = await Asset.findOne({where: {ownerId, id, state: 'pending'}});
        if (asset) {
            // Counted first, so that a file that brings the process down can't do so at every start.
            await asset.increment('attempts');
            const outcome = asset.attempts > MOST_ATTEMPTS ? {state: 'failed'} : await outcomeOf(asset);
            // Several jobs can be at one slow file, and the last to come may have given up on it.
            await Asset.update(outcome, {where: {storageKey: asset.storageKey, state: ['pending', 'failed']}});
        }
    }

    async function resume() {
        for (const asset of await Asset.findAll({where: {state: 'pending'}})) {
            await request(asset);
        }
    }

    jobs.define(JOB, prepare, {workers: 2, retryLimit: 3, expireInSeconds: 300});
    // The queue would wait for a killed process's job to expire.
    onStart(resume);

    return {request, resume};
}
