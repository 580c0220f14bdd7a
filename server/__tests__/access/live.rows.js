import {visit} from '../../../test/support/liveClients.js';
import {OWNER_ONLY} from './world.js';

async function prepare({server, owner, scene}) {
    const [{code}, guest] = await Promise.all([owner.must.post('/sessions', {sceneId: scene.id}), server.signUp()]);
    const socket = visit(server.url, code, guest);
    await socket.next('welcome');
    await socket.close();
    return {code, guest};
}

const hostOnly = {answers: OWNER_ONLY, prepare, params: ({code, guest, asset}) => ({code, userId: guest.id, assetId: asset.id})};

export const rows = {
    'POST /sessions': {answers: OWNER_ONLY, body: ({scene}) => ({sceneId: scene.id})},
    'GET /sessions/:code': hostOnly,
    'DELETE /sessions/:code': hostOnly,
    'PUT /sessions/:code/participants/:userId': {...hostOnly, body: () => ({role: 'view'})},
    'DELETE /sessions/:code/participants/:userId': hostOnly,
    'GET /sessions/:code/assets/:assetId': hostOnly,
};
