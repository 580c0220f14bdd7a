import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import {ANYONE, OK, OWNER_ONLY, SIGNED_IN} from './world.js';

const OTHERS_ONLY = [400, OK, 401];
const MODERATORS_ONLY = [404, 404, 401];

const params = ({publication, asset, owner}) => ({id: publication.id, assetId: asset.id, authorId: owner.id});

export const rows = {
    'POST /publications': {answers: OWNER_ONLY, body: ({scene}) => ({sceneId: scene.id, title: 'Taken', visibility: 'public'})},
    'GET /publications': {answers: SIGNED_IN},
    'GET /scenes/:id/publication': {answers: OWNER_ONLY, params: ({publication}) => publication.scene},
    'DELETE /publications/:id': {answers: OWNER_ONLY, params},
    'GET /publications/:id': {answers: ANYONE, params},
    'GET /publications/:id/snapshot': {answers: ANYONE, params},
    'GET /publications/:id/cover': {answers: ANYONE, params},
    'GET /publications/:id/assets/:assetId': {answers: ANYONE, params},
    'GET /p/:id': {answers: ANYONE, params, prepare: () => promisify(execFile)(process.execPath, ['web/build.js'])},
    'POST /publications/:id/remix': {answers: SIGNED_IN, params, body: () => ({sceneId: randomUUID()})},
    'GET /discovery': {answers: SIGNED_IN},
    'GET /discovery/tags': {answers: SIGNED_IN},
    'GET /authors/:id': {answers: SIGNED_IN, params: ({owner}) => owner},
    'GET /blocks': {answers: SIGNED_IN},
    'PUT /blocks/:authorId': {answers: OTHERS_ONLY, params},
    'DELETE /blocks/:authorId': {answers: SIGNED_IN, params},
    'POST /collect/:id': {answers: SIGNED_IN, params},
    'DELETE /collect/:id': {answers: SIGNED_IN, params},
    'GET /collection': {answers: SIGNED_IN},
    'POST /reports': {answers: OTHERS_ONLY, body: ({publication}) => ({publicationId: publication.id, reason: 'spam'})},
    'GET /moderation': {answers: MODERATORS_ONLY},
    'POST /moderation/:id': {answers: MODERATORS_ONLY, params, body: () => ({decision: 'remove'})},
};
