import {AppError, messageOf} from '../errors.js';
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

/** Why a scene isn't moving, for its card. Being offline needs no explaining. */
export function problemOf({storeError, syncError, fileError}) {
    const error = [storeError, syncError, fileError].find((found) => found && found.code !== 'offline');
    return error ? messageOf(error) : null;
}
