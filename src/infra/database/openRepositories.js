import {createAssetRepository} from './assetRepository';
import {createCollectionRepository} from './collectionRepository';
import {dropEverything, migrate} from './migrate';
import {migrations} from './migrations';
import {createSceneRepository} from './sceneRepository';

/** Each account has a database of its own, so unsent work waits for its owner and no one else sees it. */
export async function openRepositories({openDatabase, files}, userId) {
    const db = await openDatabase(`scenelark-${userId}.sqlite`);
    try {
        await migrate(db, migrations);
    } catch (error) {
        await db.close();
        throw error;
    }
    let erasing = false;
    return {
        scenes: createSceneRepository(db),
        assets: createAssetRepository(db),
        collection: createCollectionRepository(db),
        /** For a deleted account: closing then also removes all its rows and files. */
        eraseOnClose() {
            erasing = true;
        },
        async close() {
            await (erasing ? Promise.all([dropEverything(db), files.remove(userId)]).finally(db.close) : db.close());
        },
    };
}
