import {Directory, File, Paths} from 'expo-file-system';
import Share from 'react-native-share';
import {AppError} from 'core/errors';
import {fileAt} from '../files/devicePaths';

// Names often come from a scene's title. A slash would leave the folder, and "#", "%" or on Android a bracket would break the file's address.
const safeName = (name) => name.replace(/[\\/:*?"<>|#%[\]^\s]+/g, ' ').replace(/^[. ]+(?=.*\.)/, '');

async function openSheet(options) {
    // Cancelling throws unless the sheet is told not to.
    return (await Share.open({...options, failOnCancel: false})).success;
}

/** Android shares only from the cache. The copy stays until the next share, because the receiver reads it after the sheet has closed. */
async function copyToCache(path, name) {
    const folder = new Directory(Paths.cache, 'shared');
    if (folder.exists) {
        folder.delete();
    }
    folder.create();
    const copy = new File(folder, safeName(name));
    await fileAt(path).copy(copy);
    return copy.uri;
}

const explain = (cause) => Promise.reject(new AppError('share_failed', 'The share sheet didn’t open. Try again.', {cause}));

/** @returns {import('core/ports/sharing').Sharing} */
export const createDeviceSharing = () => ({
    shareText: ({title, message, url}) => openSheet({title, subject: title, ...(message && {message}), ...(url && {url})}).catch(explain),
    shareFile: ({path, name, type}) =>
        copyToCache(path, name)
            .then((url) => openSheet({url, type}))
            .catch(explain),
});
