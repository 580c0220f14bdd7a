import {DataTypes} from 'sequelize';

const {DATE, INTEGER, TEXT, UUID, UUIDV4} = DataTypes;

export function defineLiveModels(sequelize) {
    const key = (type = UUID) => ({type, primaryKey: true});
    const ownId = () => ({...key(), defaultValue: UUIDV4});
    return {
        // `version` is the scene's as the participants know it, and `ending` says why the session is no longer open.
        Session: sequelize.define(
            'Session',
            {
                id: ownId(),
                code: TEXT,
                hostId: UUID,
                sceneId: UUID,
                seq: INTEGER,
                firstVersion: INTEGER,
                version: INTEGER,
                ending: TEXT,
                createdAt: DATE,
                expiresAt: DATE,
            },
            {tableName: 'sessions'},
        ),
        // Anyone who has joined, so that a role outlasts a dropped socket. The role is host, edit, view or removed.
        Member: sequelize.define('SessionMember', {sessionId: key(), userId: key(), role: TEXT, color: INTEGER}, {tableName: 'session_members'}),
        // One client of a member. It has a `socketId` while it is connected.
        Seat: sequelize.define(
            'SessionSeat',
            {
                id: ownId(),
                sessionId: UUID,
                userId: UUID,
                clientId: UUID,
                deviceId: UUID,
                socketId: UUID,
                processId: UUID,
                lastChange: INTEGER,
                lastRefusal: TEXT,
                seenAt: DATE,
            },
            {tableName: 'session_seats'},
        ),
        // The events after `afterSeq` up to `seq`, as they are sent, for the other processes to read.
        Batch: sequelize.define('SessionEvents', {sessionId: key(), seq: key(INTEGER), afterSeq: INTEGER, body: TEXT}, {tableName: 'session_events'}),
    };
}
