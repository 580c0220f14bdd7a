export const openSceneServices = async () => ({});
