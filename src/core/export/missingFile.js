import {isCancelled} from '../cancel.js';
import {AppError} from '../errors.js';
import {nameOf} from '../scene/index.js';

/** Words a failure to get an object's file so that it names the object. An export never goes out with a part missing. */
export function explainMissingFile(error, object) {
    if (!object.assetId || isCancelled(error)) {
        return error;
    }
    const reason = ['offline', 'unsynced'].includes(error.code)
        ? 'Its file isn’t ready on this device. Connect, then export again.'
        : 'Its file can’t be read. Try again, or delete the object and import it once more.';
    return new AppError('missing_file', `“${nameOf(object)}” can’t be exported`, {reason, cause: error});
}
