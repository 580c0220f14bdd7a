import {createRecords} from '../scenes/records.js';
import {createBus} from './bus.js';
import {createChanges} from './changes.js';
import {createEntrance} from './entrance.js';
import {createJournal} from './journal.js';
import {defineLiveModels} from './models.js';
import {createRooms} from './rooms.js';
import {addSessionRoutes} from './routes.js';
import {createSeats} from './seats.js';
import {createSessions} from './sessions.js';
import {serveSockets} from './sockets.js';

export function setUpLive(context) {
    const parts = {models: defineLiveModels(context.sequelize), records: createRecords(context), bus: createBus(context)};
    parts.journal = createJournal(context, parts);
    parts.sessions = createSessions(context, parts);
    parts.seats = createSeats(context, parts);
    parts.changes = createChanges(context, parts);
    parts.rooms = createRooms(context, parts);
    parts.entrance = createEntrance(context, parts);
    const {bus, sessions, seats} = parts;

    context.onStart(bus.open);
    context.onStop(bus.close);
    addSessionRoutes(context, parts);
    serveSockets(context, parts);
    context.jobs.define('sessions-sweep', sessions.sweep, {cron: '*/5 * * * *'});
    context.scenes.keepHistoryWhileIn('SELECT scene_id FROM sessions WHERE ending IS NULL');

    context.events.on('scene.deleted', ({sceneId}, transaction) => sessions.endAll({sceneId}, transaction));
    context.events.on('devices.signedOut', ({userId, deviceIds}, transaction) => seats.freeEverywhere({userId, deviceId: deviceIds}, transaction));
    context.events.on('account.closing', async ({userId}, transaction) => {
        await sessions.endAll({hostId: userId}, transaction);
        await seats.freeEverywhere({userId}, transaction);
    });
    // Events name their senders.
    context.events.on('account.purge', ({userId}, transaction) =>
        context.sql('DELETE FROM session_events WHERE session_id IN (SELECT session_id FROM session_members WHERE user_id = $1)', [userId], transaction),
    );
}
