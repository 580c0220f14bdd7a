export const rulesTool = {};
