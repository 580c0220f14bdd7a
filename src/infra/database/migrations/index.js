import {sceneTables} from './001-scenes';
import {assetTables} from './002-assets';
import {collectionTables} from './003-collection';

/** Each migration is a list of SQL statements. Its place here is its number, so a released one never moves or changes. */
export const migrations = [sceneTables, assetTables, collectionTables];
