import BookOpen from 'lucide-react-native/icons/book-open';
import {StoryPanel} from './StoryPanel';

export const storyTool = {
    button: {label: 'Story', hint: 'Tell it in steps', icon: BookOpen, place: 'tabletBar', panel: 'story'},
    panels: {story: StoryPanel},
};
