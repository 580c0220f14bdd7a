export const storyTool = {};
