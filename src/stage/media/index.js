import {createModelView} from './modelView';
import {createPictureView} from './pictureView';
import {createVideoView} from './videoView';

export const mediaViews = {model: createModelView, image: createPictureView, gif: createPictureView, video: createVideoView};
