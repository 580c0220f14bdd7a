import {createAssetRepository} from './assetRepository';
import {createCollectionRepository} from './collectionRepository';

export async function openRepositories() {
    return {assets: createAssetRepository(), collection: createCollectionRepository(), close() {}};
}
