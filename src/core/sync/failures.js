import {AppError} from '../errors.js';
import {nameOf} from '../scene/objects.js';

const REFUSALS = [400, 404, 413, 415, 422];

/** Whether sending the same again would only fail again. An answer that isn't our server's, such as a proxy's, counts as being offline. */
export const isRefusal = (error) => (REFUSALS.includes(error.status) && error.code !== 'offline') || error.code === 'missing_file';

/** Rewords the refusal of an asset so that it names the object that uses it. */
export function nameRefusedObject(error, records) {
    const object = isRefusal(error) && error.assetId && records.find((record) => record.assetId === error.assetId);
    if (!object) {
        return error;
    }
    return new AppError(error.code, `“${nameOf(object)}” can’t be uploaded. ${error.reason ?? error.message}`, {status: error.status, objectId: object.id});
}

/** The error to show on a card, if any. Being offline needs no explaining, but a server that doesn't answer does. */
export function worthTelling(error, online) {
    if (error.code !== 'offline') {
        return error;
    }
    return online ? new AppError('offline', 'Can’t reach the server. It will be tried again.') : undefined;
}
