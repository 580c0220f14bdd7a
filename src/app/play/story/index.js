export {StoryCard} from './StoryCard';
