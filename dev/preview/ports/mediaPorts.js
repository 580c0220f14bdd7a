import {VideoView} from '../../../web/adapters/VideoView';
import {createBrowserFiles} from '../standIns/browserFiles';
import {createBrowserPickers} from '../standIns/browserPickers';
import {createBrowserPictures} from '../standIns/browserPictures';
import {createBrowserTransfers} from '../standIns/browserTransfers';

export function mediaPorts() {
    const files = createBrowserFiles();
    return {files, transfers: createBrowserTransfers(files), pickers: createBrowserPickers(), pictures: createBrowserPictures(files), VideoView};
}
