import {textureFromBytes} from '../adapters/textures';
import {openAsset} from './app';

/** @type {import('core/ports/loader').Loader} */
export const loader = {
    async picture(id) {
        const {info, read} = await openAsset(id);
        return {...info, texture: await textureFromBytes(await read())};
    },
    model: async (id) => ({bytes: await (await openAsset(id)).read(), textureFrom: textureFromBytes}),
    video: async (id) => (await openAsset(id)).info,
    onChange: () => () => {},
};
