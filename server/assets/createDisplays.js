import {makeDisplayCopy} from './display/index.js';
import {DISPLAY_COPY, ORIGINAL, fileOf} from './fileKeys.js';

const JOB = 'assets-prepare';
const MOST_ATTEMPTS = 5;

/** Makes each asset's display copy, once, in a job. */
export function createDisplays({jobs, log, media, onStart}, {Asset, usage}) {
    const request = ({ownerId, id}, transaction) => jobs.send(JOB, {ownerId, id}, {transaction});

    async function convert(asset) {
        const copy = fileOf(asset, DISPLAY_COPY);
        const facts = await media.writeWhole(copy, (target) => makeDisplayCopy(asset.type, media.pathOf(fileOf(asset, ORIGINAL)), target));
        return {state: 'ready', displayFile: DISPLAY_COPY, display: {...facts, bytes: await media.sizeOf(copy)}};
    }

    async function outcomeOf(asset) {
        try {
            return await convert(asset);
        } catch (error) {
            // A full or missing disk, or packages that an upgrade is replacing, say nothing about the file, so the job is tried again.
            if (error.syscall || /MODULE_NOT_FOUND/.test(error.code) || /No space left/.test(error.message)) {
                await asset.decrement('attempts');
                throw error;
            }
            log.warn({err: error, assetId: asset.id}, "A display copy couldn't be made");
            return {state: 'failed'};
        }
    }

    async function prepare({ownerId, id}) {
        const asset = await Asset.findOne({where: {ownerId, id, state: 'pending'}});
        if (asset && !(await usage.isFarPastQuota(ownerId))) {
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
