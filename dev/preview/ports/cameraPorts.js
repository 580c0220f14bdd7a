import {encoderPage} from 'infra/camera/encoderPage.generated';
import {createBrowserCamera} from '../standIns/browserCamera';
import {BrowserCameraFeed} from '../standIns/BrowserCameraFeed';
import {browserMotion} from '../standIns/browserMotion';
import {createBrowserSharing} from '../standIns/browserSharing';

// A browser's gallery is its downloads folder.
const gallery = {
    isDenied: async () => false,
    saveVideo: (path) => createBrowserSharing().shareFile({path, name: path.split('/').pop(), type: 'video/mp4'}),
};

export const cameraPorts = () => ({camera: createBrowserCamera(), CameraFeed: BrowserCameraFeed, motion: browserMotion, gallery, encoderPage});
