export const StoryCard = () => null;
