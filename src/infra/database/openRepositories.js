import {createAssetRepository} from './assetRepository';
import {createCollectionRepository} from './collectionRepository';
import {migrate} from './migrate';
import {migrations} from './migrations';
import {createSceneRepository} from './sceneRepository';

/** Each account has a database of its own, so unsent work waits for its owner and no one else sees it. */
export async function openRepositories({openDatabase}, userId) {
    const db = await openDatabase(`scenelark-${userId}.sqlite`);
    try {
        await migrate(db, migrations);
    } catch (error) {
        await db.close();
        throw error;
    }
    return {scenes: createSceneRepository(db), assets: createAssetRepository(db), collection: createCollectionRepository(db), close: db.close};
}
