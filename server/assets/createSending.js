import {parseInput} from '../../src/core/fields.js';
import {displayQuery} from '../../src/core/media/wire.js';
import {httpError, notFound} from '../http/errors.js';
import {ORIGINAL, POSTER, fileOf} from './fileKeys.js';

export function createSending({media}, {Asset}) {
    async function find(ownerId, id) {
        const asset = await Asset.findOne({where: {ownerId, id}});
        if (!asset) {
            throw notFound('That file');
        }
        return asset;
    }

    const sendFile = (res, asset, name, type) => media.send(res, fileOf(asset, name), {type});

    return {
        find,

        async sendOriginal(res, ownerId, id) {
            const asset = await find(ownerId, id);
            await sendFile(res, asset, ORIGINAL, asset.type);
        },

        /** Answers with a display copy, or the `part` of it that the request asks for. The caller has checked access. */
        async sendDisplay(req, res, ownerId, id) {
            const {part} = parseInput(displayQuery, req.query);
            const asset = await find(ownerId, id);
            if (asset.state === 'failed') {
                throw httpError(422, 'unreadable', "This file couldn't be read");
            }
            if (part === 'poster' && !asset.hasPoster) {
                throw notFound('That poster');
            }
            if (asset.state === 'pending') {
                res.status(202).set({'Retry-After': '1', 'Cache-Control': 'no-store'}).json({state: 'pending'});
            } else if (part === 'info') {
                res.json({...asset.display, hasPoster: asset.hasPoster, original: {type: asset.type, bytes: asset.bytes}});
            } else {
                await (part === 'poster' ? sendFile(res, asset, POSTER, 'jpg') : sendFile(res, asset, asset.displayFile, asset.display.type));
            }
        },

        /** What other people may know of some assets: `[{id, type, state, displayBytes}]`. */
        async describe(ownerId, ids, {transaction} = {}) {
            const assets = await Asset.findAll({where: {ownerId, id: ids}, transaction});
            return assets.map(({id, type, state, display, bytes}) => ({id, type, state, displayBytes: display?.bytes ?? bytes}));
        },
    };
}
