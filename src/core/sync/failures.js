import {AppError} from '../errors.js';
import {nameOf} from '../scene/objects.js';

const REFUSALS = [400, 404, 413, 415, 422];

/** Whether sending the same again would only fail again. An answer that isn't our server's, such as a proxy's, counts as being offline. */
export const isRefusal = (error) => (REFUSALS.includes(error.status) && error.code !== 'offline') || error.code === 'missing_file';

/** Rewords a refusal: that of an asset names the object that uses it, and that of a save says that nothing is lost. */
export function explainRefusal(error, records) {
    if (!isRefusal(error)) {
        return error;
    }
    const {code, status, assetId, reason = error.message} = error;
    const object = assetId && records.find((record) => record.assetId === assetId);
    const message = object ? `“${nameOf(object)}” can’t be uploaded. ${reason}` : `Saved on this device only. ${reason}`;
    return new AppError(code, message, {status, assetId});
}

/** The error to show on a card, if any. Being offline needs no explaining, but a server that doesn't answer does. */
export function worthTelling(error, online) {
    if (error.code !== 'offline') {
        return error;
    }
    return online ? new AppError('offline', 'Can’t reach the server. It will be tried again.') : undefined;
}
