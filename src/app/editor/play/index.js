import {PlayMode} from './PlayMode';

export const playTool = {modes: {play: PlayMode}};
