import {DataTypes} from 'sequelize';

const {ARRAY, BOOLEAN, DATE, INTEGER, TEXT, UUID} = DataTypes;

export function defineSceneModels(sequelize) {
    const historyEntry = () => ({
        sceneId: {type: UUID, primaryKey: true},
        device: DataTypes.JSON,
        changes: DataTypes.JSON,
        objectCount: INTEGER,
        createdAt: DATE,
    });
    return {
        SceneVersion: sequelize.define(
            'SceneVersion',
            {...historyEntry(), version: {type: INTEGER, primaryKey: true}, saveId: UUID, digest: TEXT, cause: TEXT, listed: BOOLEAN},
            {tableName: 'scene_versions'},
        ),
        // The side of a conflict that wasn't chosen, whole. Its version is the scene’s when it came, and gives its place in History.
        SceneSide: sequelize.define(
            'SceneSide',
            {...historyEntry(), id: {type: UUID, primaryKey: true}, version: INTEGER, assetIds: ARRAY(UUID), body: TEXT},
            {tableName: 'scene_sides'},
        ),
    };
}
