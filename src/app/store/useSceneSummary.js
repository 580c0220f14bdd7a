export const useSceneSummary = () => null;
