export const mediaTool = {};
