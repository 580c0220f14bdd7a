import {firstTables} from './001-tables';

/** Each migration is a list of SQL statements. Its place here is its number, so a released one never moves or changes. */
export const migrations = [firstTables];
