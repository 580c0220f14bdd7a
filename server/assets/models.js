import {DataTypes} from 'sequelize';

export const defineAsset = (sequelize) =>
    sequelize.define(
        'Asset',
        {
            ownerId: {type: DataTypes.UUID, primaryKey: true},
            id: {type: DataTypes.UUID, primaryKey: true},
            type: DataTypes.TEXT,
            storageKey: DataTypes.TEXT,
            bytes: DataTypes.INTEGER,
            sha256: {type: DataTypes.TEXT, field: 'sha256'},
            sourceUrl: DataTypes.TEXT,
            state: DataTypes.TEXT,
            attempts: DataTypes.INTEGER,
            displayFile: DataTypes.TEXT,
            display: DataTypes.JSONB,
            hasPoster: DataTypes.BOOLEAN,
            wantedAt: DataTypes.DATE,
        },
        {tableName: 'assets'},
    );

export const assetToWire = ({id, ownerId, type, storageKey, bytes, sourceUrl, sha256}) => ({id, ownerId, type, storageKey, bytes, sourceUrl, sha256});
