import assert from 'node:assert/strict';
import {diskFull} from '../../src/core/errors.js';
import {entriesFromWire} from '../../src/core/scene/index.js';
import {byId, changesBetween} from '../../src/core/sync/changes.js';
import {createRandom} from '../support/random.js';
import {startSyncDevice} from '../support/syncDevice.js';
import {createLedger} from './ledger.js';
import {createNetwork, untilQuiet} from './network.js';
import {createUser} from './user.js';

const STEPS = 28;
const YEAR = 365 * 24 * 3600 * 1000;

const weighted = (weights) => Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));
const WRITING = weighted({
    edit: 16,
    importPicture: 4,
    undo: 2,
    clearCache: 2,
    resolve: 6,
    refresh: 2,
    closeEditor: 2,
    rename: 2,
    remove: 1,
    restore: 2,
    create: 1,
    duplicate: 1,
    undelete: 1,
});
const WATCHING = ['look', 'refresh', 'closeEditor'];

/** Lets a device write to its database and files a few more times before `strike`. */
function afterSomeWrites(device, random, strike) {
    let left = random.int(0, 25);
    device.beforeWrite = () => left-- === 0 && strike();
}

async function assertDrawsOffline({library, store, assets, files}) {
    const held = (await assets.list()).map(({id}) => id);
    for (const {id, title} of (await library.list()).filter(({onDevice}) => onDevice)) {
        for (const assetId of await store.assetIds(id)) {
            assert.ok(held.includes(assetId) && (await files.exists((await assets.loaderFor().file(assetId)).path)), `${title} lacks a file`);
        }
    }
}

async function assertAlike(devices, client) {
    const live = (await client.must.get('/scenes')).scenes.filter(({deleted}) => !deleted);
    const brief = (scenes) => scenes.map(({id, title, version, syncState = 'synced'}) => [id, title, version, syncState].join(' ')).sort();
    for (const device of devices) {
        assert.equal(brief(await device.library.list()).join('\n'), brief(live).join('\n'));
        assert.equal((await device.library.unsent()).length, 0);
        await assertDrawsOffline(device);
    }
    for (const {id} of live) {
        const onServer = byId(entriesFromWire(await client.must.get(`/scenes/${id}`)));
        for (const {store} of devices) {
            if ((await store.get(id)).downloaded) {
                assert.equal(JSON.stringify(changesBetween(onServer, byId(await store.entries(id)))), '[]');
            }
        }
    }
}

/**
 * One seeded run: three devices of an empty account work through a bad network, then the network heals.
 * Throws unless they end alike with nothing lost. `count(name)` hears what happened.
 */
export async function simulate(seed, {clients, operator, pictures, count}) {
    const random = createRandom(seed);
    const ledger = createLedger();
    let isRestored = false;
    // A restored server may reuse a version's number, so a save can land on records that it doesn't fit.
    const network = createNetwork(random, {count, isFault: (status) => status >= 500 || (status === 400 && !isRestored)});
    const failures = [];
    let ticks = 0;

    const devices = [];
    for (const client of clients) {
        const wrongBy = random.int(-20, 20) * YEAR;
        const device = await startSyncDevice(client, {newId: random.uuid, now: () => 50 * YEAR + wrongBy + ticks++});
        devices.push(Object.assign(device, {carry: network.carry, cacheLimit: random.chance(0.2) ? 0 : Infinity}));
    }
    const users = devices.map((device) => createUser(device, {random, ledger, pictures, count, fail: (error) => failures.push(error)}));

    async function everyone(action, those = users) {
        those.forEach((user) => user.start(action));
        await network.drain();
    }

    // With one writer, whatever the network does, there must never be a conflict.
    const oneWriter = seed % 5 === 0;
    const [backupStep, restoreStep] = seed % 5 === 1 ? [random.int(0, 10), random.int(11, STEPS - 1)] : [];
    let backup;
    try {
        await everyone('create', users.slice(0, 1));
        await everyone('edit', users.slice(0, 1));
        await everyone('refresh', users.slice(1));

        for (let step = 0; step < STEPS; step++) {
            if (step === backupStep) {
                backup = await operator.backUp();
            } else if (step === restoreStep) {
                count('serverRestores');
                await network.cut();
                (await operator.restore(backup)).forEach(({id, before, after}) => ledger.overwritten(id, before, after));
                isRestored = true;
            } else if (random.chance(0.06)) {
                count('sweeps');
                await operator.sweepAssets();
            }
            const index = random.int(0, 2);
            const [device, user] = [devices[index], users[index]];
            if (!device.isAlive() || random.chance(0.03)) {
                count('restarts');
                await user.restart();
            }
            if (random.chance(device.online ? 0.12 : 0.3)) {
                device.setOnline(!device.online);
            }
            if (random.chance(0.05)) {
                afterSomeWrites(device, random, device.kill);
            } else if (random.chance(0.04)) {
                afterSomeWrites(device, random, () => {
                    count('fullDisks');
                    throw diskFull();
                });
            }
            if (random.chance(0.08)) {
                await network.repeat();
            }
            if (random.chance(0.3)) {
                device.timers.fire();
            }
            user.start(random.pick(oneWriter && index > 0 ? WATCHING : WRITING));
            await untilQuiet();
            await network.run(random.int(0, 6));
            if (oneWriter && device.isAlive()) {
                assert.ok(!(await device.library.list()).some(({syncState}) => syncState === 'conflict'), 'One writer met a conflict');
            }
        }

        devices.forEach((device) => (device.online = true));
        await Promise.all(users.map((user) => user.restart()));
        await network.drain();
        for (let round = 0; round < 10 && (await Promise.all(devices.map(({library}) => library.unsent()))).flat().length > 0; round++) {
            await everyone('resolve');
        }
        await everyone('refresh');

        assert.ifError(failures[0]);
        await assertAlike(devices, clients[0]);
        assert.equal((await ledger.findLost(clients[0])).join(), '', 'Stored edits were lost');
        assert.equal((await operator.findLostAssets()).join(), '', 'Imported files were lost');
    } catch (error) {
        error.message = `Seed ${seed}: ${error.message}`;
        throw error;
    } finally {
        devices.forEach((device) => device.stop());
    }
}
