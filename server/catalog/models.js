import {DataTypes} from 'sequelize';

const {ARRAY, INTEGER, TEXT, UUID} = DataTypes;

export const defineCatalogItem = (sequelize) =>
    sequelize.define(
        'CatalogItem',
        {
            id: {type: UUID, primaryKey: true},
            pack: TEXT,
            position: INTEGER,
            type: TEXT,
            title: TEXT,
            tags: ARRAY(TEXT),
            licence: TEXT,
            credit: TEXT,
            storageKey: TEXT,
            fileType: TEXT,
            bytes: INTEGER,
            titleWords: TEXT,
            tagWords: TEXT,
        },
        {tableName: 'catalog_items'},
    );
