export const createScriptSystem = () => ({});
