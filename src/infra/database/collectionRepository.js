export const createCollectionRepository = () => ({});
