import {openAsync} from '@op-engineering/op-sqlite';
import {createDatabase} from 'infra/database/createDatabase';

export const storagePorts = () => ({openDatabase: async (name) => createDatabase(await openAsync({name}))});
