import {DataTypes} from 'sequelize';

const {BIGINT, BLOB, BOOLEAN, DATE, NOW, TEXT, UUID, UUIDV4} = DataTypes;

export function defineAccountModels(sequelize) {
    const identity = () => ({id: {type: UUID, primaryKey: true, defaultValue: UUIDV4}, createdAt: {type: DATE, defaultValue: NOW}});

    sequelize.define('User', {
        ...identity(),
        email: TEXT,
        passwordHash: TEXT,
        recoveryKey: TEXT,
        displayName: TEXT,
        role: {type: TEXT, defaultValue: 'member'},
        closedAt: DATE,
    });
    sequelize.define('Device', {...identity(), userId: UUID, kind: TEXT, name: TEXT, lastSyncAt: DATE});
    sequelize.define('TokenPair', {
        id: {type: BIGINT, primaryKey: true, autoIncrement: true},
        deviceId: UUID,
        accessHash: BLOB,
        refreshHash: BLOB,
        accessExpiresAt: DATE,
        refreshExpiresAt: DATE,
        received: BOOLEAN,
    });
    sequelize.define('ResetCode', {userId: {type: UUID, primaryKey: true}, codeHash: TEXT, expiresAt: DATE});
}

/** A user as they see themselves. */
export const presentUser = ({id, email, displayName, role, createdAt, recoveryKey}) => ({id, email, displayName, role, createdAt, recoveryKey});
