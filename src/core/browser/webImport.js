import {AppError} from '../errors.js';
import {ASSET_TYPES} from '../media/limits.js';
import {domainOf} from './address.js';

function refusal(status, domain) {
    if ([404, 410].includes(status)) {
        return new AppError('not_found', `File not found (${status})`, {reason: `${domain} has nothing at this address.`});
    }
    const reason = [401, 403].includes(status) ? `${domain} doesn’t let other apps download this file.` : `${domain} answered with an error. Try again later.`;
    return new AppError('refused', `The download failed (${status})`, {reason});
}

/**
 * A file of a page scan, as the importer takes it.
 * @param {import('../ports/web.js').WebFiles} webFiles
 */
export const pickWebFile = (webFiles, {id: url, type, name}) => ({
    name,
    sourceUrl: url,
    async copyTo(to, options) {
        const {status} = await webFiles.download({...options, url, to, maxBytes: ASSET_TYPES[type].maxBytes}).catch((error) => {
            throw error.code === 'offline' ? Object.assign(error, {reason: `${domainOf(url)} couldn’t be reached.`}) : error;
        });
        if (status !== 200) {
            throw refusal(status, domainOf(url));
        }
    },
});
