import {AppError} from '../errors.js';
import {utf8Length} from '../fields.js';
import {createScene} from '../scene/createScene.js';
import {createSignal} from '../signal.js';
import {editsFor} from '../sync/changes.js';
import {ENDINGS} from './endings.js';
import {createLink} from './link.js';
import {createOutbox} from './outbox.js';
import {createPresence} from './presence.js';
import {createReplica} from './replica.js';
import {CHANGE_BYTES} from './wire.js';

/**
 * @typedef {object} SessionState
 * @property {'joining'|'live'|'reconnecting'|'lost'|'over'} status a lost session can be joined again, and is when the network returns
 * @property {?AppError} error why it is lost or over
 * @property {{userId, displayName, role, color: number}[]} participants
 * @property {Object<string, {doing: ?string, objectIds: string[]}>} presences the others', by user
 * @property {?string} round names the host's run of Play, while there is one
 * @property {?{count: number, error: AppError}} takenBack the user's changes that were refused, and why the last one was
 */

/**
 * One device's part in a live session. A guest's `scene` is filled by `join`. A host brings the open one, and `synced`:
 * the server's `{version, entries}` that it grew from. `onSaved({version, changes})` then hears the server's records.
 */
export function createLiveSession({code, ports, assets, scene = createScene([]), synced = {entries: []}, onSaved}) {
    const signals = {changed: createSignal(), event: createSignal()};
    const replica = createReplica(scene, synced.entries);
    const clientId = ports.newId();
    let state = {status: 'joining', error: null, participants: [], presences: {}, round: null, takenBack: null};
    let {version} = synced;
    let seatId;
    let arriving = [];

    function set(patch) {
        state = {...state, ...patch};
        state.role = state.participants.find(({userId}) => userId === state.userId)?.role ?? state.role;
        signals.changed.emit(state);
    }

    function goQuiet(status, error = null) {
        presence.hideAll();
        set({status, error, presences: {}, round: null});
    }

    const report = (changes) => onSaved?.({version, changes});

    function refuse(changeId, error) {
        if (onSaved && error.code === 'storage_full') {
            // Outside a session, the host's device keeps what the server has no room for.
            close(new AppError('storage_full', 'Your storage is full, so you left the session. Your changes are kept on this device.'));
        } else if (state.status !== 'over') {
            report(replica.withdraw(changeId));
            set({takenBack: {error, count: (state.takenBack?.count ?? 0) + 1}});
        }
    }

    const without = (userId) => state.participants.filter((person) => person.userId !== userId);
    const collect = (edit) => arriving.push(edit);

    const handlers = {
        welcome({scene: body, participants, you, expiresAt}) {
            if (you.lastRefusal && replica.pending().some(({id}) => id === you.lastRefusal.id && id < you.lastChange)) {
                handlers.refused(you.lastRefusal);
            }
            if (state.status === 'over') {
                return;
            }
            ({version} = body);
            ({seatId} = you);
            arriving = [];
            report(replica.catchUp(body, you.lastChange));
            outbox.sendAgain();
            presence.tellAgain();
            link.send({type: 'ask'});
            set({status: 'live', error: null, participants, userId: you.userId, expiresAt: Date.parse(expiresAt)});
        },
        edit: collect,
        add: collect,
        remove: collect,
        saved(event) {
            ({version} = event);
            report(replica.take(arriving.splice(0), event.changes[seatId]));
        },
        refused: ({id, error: {code: reason, message, ...details}}) => id && refuse(id, new AppError(reason, message, details)),
        join: ({userId, displayName, role, color}) => set({participants: [...without(userId), {userId, displayName, role, color}]}),
        role: ({userId, role}) => set({participants: state.participants.map((person) => (person.userId === userId ? {...person, role} : person))}),
        leave({userId}) {
            const participants = without(userId);
            const round = participants.some(({role}) => role === 'host') ? state.round : null;
            presence.hide(userId);
            set({participants, round, presences: {...state.presences, [userId]: undefined}});
        },
        preview: (event) => presence.show(event),
        presence: ({by, doing, objectIds}) => set({presences: {...state.presences, [by]: {doing, objectIds}}}),
        play: ({round}) => round !== state.round && set({round}),
        ask: () => presence.tellAgain(),
    };

    const link = createLink({
        code,
        ports,
        hello: () => ({clientId, sinceVersion: version}),
        onEvent(event) {
            handlers[event.type]?.(event);
            signals.event.emit(event);
        },
        onDrop: () => goQuiet('reconnecting'),
        onDown: (error) => (ENDINGS.get(error.code)?.final ? close(error) : goQuiet('lost', error)),
    });
    const presence = createPresence({scene, link});
    const outbox = createOutbox({replica, link, assets, onRefusal: refuse});

    const stops = [
        link.close,
        presence.stop,
        ports.network.subscribe((online) => online && seatId && state.status === 'lost' && state.error.code === 'offline' && join().catch(() => {})),
        scene.subscribe(({source, edits}) => {
            if (source === 'user' || source === 'undo') {
                replica.add(edits);
                outbox.send();
            }
        }),
        scene.guard((changes) => {
            if (utf8Length(JSON.stringify(editsFor(changes))) > CHANGE_BYTES) {
                throw new AppError('limit', 'That is too much to change at once in a live session. Do it in smaller parts.');
            }
        }),
    ];

    const join = () =>
        new Promise((resolve, reject) => {
            set({status: 'joining', error: null});
            const stop = signals.changed.on(({status, error}) => {
                if (status !== 'joining') {
                    stop();
                    (error ? reject : resolve)(error);
                }
            });
            link.open();
        });

    function close(error) {
        if (state.status !== 'over') {
            stops.forEach((stop) => stop());
            goQuiet('over', error);
        }
    }

    return {
        code,
        scene,
        /** @returns {SessionState} */
        getState: () => state,
        subscribe: signals.changed.on,
        /** Hears every event from the server, after the session has acted on it. */
        onEvent: signals.event.on,
        dismissTakenBack: () => set({takenBack: null}),
        send: link.send,
        attend: presence.attend,
        unsent: replica.unsent,
        unsentMakings: replica.unsentMakings,
        isSettled: () => replica.pending().length === 0,

        /** Connects, at first or once lost. Rejects with the reason when that fails. */
        join,
        close: () => close(),
    };
}
