import {blossomTree} from './blossomTree.js';
import {bowling} from './bowling/index.js';
import {createKit} from './createKit.js';
import {dataStory} from './dataStory.js';
import {dominoes} from './dominoes.js';
import {lighthouse} from './lighthouse/index.js';
import {solarSystem} from './solarSystem/index.js';

/**
 * @typedef {object} Template
 * @property {string} key
 * @property {string} title
 * @property {string} kind what sort of scene it is, in a word or two
 * @property {string[]} textures the file names of the pictures that it wraps around shapes
 * @property {object} settings fields of the scene's own record
 * @property {(kit: ReturnType<typeof createKit>) => void} build
 */

/** @type {Template[]} */
export const TEMPLATES = [solarSystem, lighthouse, dataStory, blossomTree, bowling, dominoes];

/** The entries of a new scene made from a template. `assetIds` has an asset's id for each of its textures. */
export function templateEntries(template, {newId, assetIds}) {
    const kit = createKit({title: template.title, settings: template.settings, newId, assetIds});
    template.build(kit);
    return kit.entries;
}
