export const createAssetRepository = () => ({});
