import {randomUUID} from 'node:crypto';
import {makePng} from '../../../test/support/fixtures.js';
import {OWNER_ONLY, SIGNED_IN} from './world.js';

const ownScene = {answers: OWNER_ONLY, params: ({scene}) => ({id: scene.id, entry: 1})};
const save = () => ({baseVersion: 1, saveId: randomUUID(), title: 'Changed'});

export const rows = {
    'GET /scenes': {answers: SIGNED_IN},
    'GET /deleted-scenes': {answers: SIGNED_IN},
    'GET /account/storage': {answers: SIGNED_IN},
    'DELETE /account/history': {answers: SIGNED_IN},
    'GET /scenes/:id': ownScene,
    'PUT /scenes/:id': {...ownScene, body: save, repeatable: {params: () => ({id: randomUUID()}), body: () => ({...save(), baseVersion: 0})}},
    'DELETE /scenes/:id': {...ownScene, query: () => ({baseVersion: 1})},
    'PUT /scenes/:id/thumbnail': {...ownScene, body: () => makePng()},
    'GET /scenes/:id/thumbnail': {...ownScene, prepare: async ({owner, scene}) => owner.must.put(`${scene.path}/thumbnail`, await makePng())},
    'GET /scenes/:id/history': ownScene,
    'GET /scenes/:id/history/:entry': ownScene,
    'POST /scenes/:id/history': {...ownScene, body: save},
};
