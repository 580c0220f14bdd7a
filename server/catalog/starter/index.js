import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {MODELS} from './models/index.js';
import {toGlb} from './models/toGlb.js';
import {STICKERS} from './stickers/index.js';
import {toGif} from './stickers/toGif.js';

const RIGHTS = {licence: 'Free to use in any scene', credit: 'Scenelark'};

const VIDEOS = {
    'Ocean Sunset': 'sea waves water beach sun evening calm window',
    Fireplace: 'fire flames logs cosy winter home',
    Aquarium: 'fish sea ocean underwater bubbles tank',
    'Northern Lights': 'aurora night sky stars mountains window',
    Snowfall: 'snow winter forest trees cabin christmas window',
    'Star Voyage': 'space stars warp flight galaxy',
};

// What browsing opens with.
const FEATURED = [
    'Lighthouse',
    'Blossom Tree',
    'Rocket',
    'Armchair',
    'Hot Air Balloon',
    'Earth',
    'Cottage',
    'Twinkling Star',
    'Ocean Sunset',
    'Treasure Chest',
    'Sailboat',
    'Robot',
    'Beating Heart',
    'Castle',
    'Aquarium',
];

const nameOf = (title) => title.toLowerCase().replaceAll(' ', '-');

/** The server has no renderer or codec, so these two kinds of file are made by dev/catalog/render.js and kept here. */
export const previewPathOf = (title) => join(import.meta.dirname, 'previews', `${nameOf(title)}.webp`);
export const videoPathOf = (title) => join(import.meta.dirname, 'videos', `${nameOf(title)}.mp4`);

const item = (type, title, tags, makeFile) => ({
    ...RIGHTS,
    type,
    title,
    label: title,
    tags: tags.split(' '),
    makeFile,
    read: async () => ({file: await makeFile(), preview: type === 'gif' ? undefined : await readFile(previewPathOf(title))}),
});

const placeOf = ({title}) => (FEATURED.includes(title) ? FEATURED.indexOf(title) : FEATURED.length);

export const starterPack = {
    name: 'Starter',
    items: [
        ...MODELS.map((model) => item('model', model.title, model.tags, () => toGlb(model))),
        ...STICKERS.map(({title, tags, draw}) => item('gif', title, `${tags} sticker animated`, () => toGif(draw))),
        ...Object.entries(VIDEOS).map(([title, tags]) => item('video', title, `${tags} loop`, () => readFile(videoPathOf(title)))),
    ].sort((a, b) => placeOf(a) - placeOf(b)),
};
