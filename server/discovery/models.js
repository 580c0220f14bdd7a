import {DataTypes} from 'sequelize';

const {ARRAY, BIGINT, BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID, UUIDV4} = DataTypes;

/** PostgreSQL itself keeps `words`, and the table's `status`, `listed` and `collect_count`. */
export const definePublication = (sequelize) =>
    sequelize.define(
        'Publication',
        {
            id: {type: UUID, primaryKey: true, defaultValue: UUIDV4},
            position: BIGINT,
            ownerId: UUID,
            sceneId: UUID,
            sceneVersion: INTEGER,
            snapshotKey: UUID,
            title: TEXT,
            description: TEXT,
            tags: ARRAY(TEXT),
            searchText: TEXT,
            words: ARRAY(TEXT),
            visibility: TEXT,
            allowRemix: BOOLEAN,
            remixedFrom: JSONB,
            objectCount: INTEGER,
            withdrawn: BOOLEAN,
            review: TEXT,
            publishedAt: DATE,
        },
        {tableName: 'publications'},
    );
