import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {entriesToWire} from '../../src/core/scene/index.js';
import {TEMPLATES} from '../../src/core/templates/index.js';
import {coverPath, readTemplate} from '../templates/files.js';

// Oldest first. The sample accounts take turns as author, and the other one may collect it.
const LISTINGS = [
    {
        key: 'dataStory',
        tags: ['data', 'stories', 'weather'],
        description: 'Walk through five months of rain in three charts. Tap any bar or dot for its value.',
    },
    {key: 'blossomTree', tags: ['art', 'sketch', 'calm'], description: 'Watch a cherry tree draw itself, from its roots to its last flower.', collected: true},
    {key: 'dominoes', tags: ['physics', 'games'], description: 'One ball and a spiral of forty dominoes. Tap the ball and watch them go.'},
    {key: 'bowling', tags: ['games', 'physics'], description: 'Five frames, two balls each. Clear all ten pins for a bonus.'},
    {key: 'solarSystem', tags: ['lessons', 'space', 'stories'], description: 'Visit the Sun and its eight planets, then watch them race.', collected: true},
    {
        key: 'lighthouse',
        tags: ['stories', 'sea', 'low-poly', 'calm'],
        description: 'A boat is still at sea and the lamp is dark. Whom will you ask for help?',
        collected: true,
    },
];

export async function seed({accounts}) {
    for (const [index, {key, collected, ...listing}] of LISTINGS.entries()) {
        const [author, reader] = index % 2 ? accounts : [...accounts].reverse();
        const template = TEMPLATES.find((candidate) => candidate.key === key);
        const {entries, assets} = await readTemplate(template);
        const sceneId = randomUUID();
        for (const bytes of assets.values()) {
            await author.must.upload(bytes);
        }
        await author.must.put(`/scenes/${sceneId}`, {baseVersion: 0, saveId: randomUUID(), ...entriesToWire(entries)});
        const cover = await readFile(coverPath(template));
        await author.must.put(`/scenes/${sceneId}/thumbnail`, cover);
        const {id} = await author.must.post('/publications', {
            sceneId,
            title: template.title,
            visibility: 'public',
            cover: cover.toString('base64'),
            ...listing,
        });
        if (collected) {
            await reader.must.post(`/collect/${id}`);
        }
    }
}
