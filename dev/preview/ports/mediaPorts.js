import {createBrowserFiles} from '../standIns/browserFiles';
import {createBrowserPickers} from '../standIns/browserPickers';
import {createBrowserTransfers} from '../standIns/browserTransfers';

export function mediaPorts() {
    const files = createBrowserFiles();
    return {files, transfers: createBrowserTransfers(files), pickers: createBrowserPickers()};
}
