import {openAsync} from '@op-engineering/op-sqlite';
import {AppError} from 'core/errors';
import {createDatabase} from 'infra/database/createDatabase';

// op-sqlite's web build keeps its databases in a pool of six files, which one tab holds at a time.
function explain(error) {
    if (/access handle/i.test(error.message)) {
        throw new AppError('otherTab', 'The preview is open in another tab: close that tab, then reload this one.');
    }
    if (/pool is full|SQLITE_CANTOPEN/i.test(error.message)) {
        throw new AppError('poolFull', 'The preview holds five accounts in one browser: clear this site’s data, or use a private window.');
    }
    throw error;
}

export const storagePorts = () => ({openDatabase: (name) => openAsync({name}).then(createDatabase).catch(explain)});
