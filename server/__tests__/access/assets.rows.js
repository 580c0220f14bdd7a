import {makePng} from '../../../test/support/fixtures.js';
import {OWNER_ONLY, SIGNED_IN} from './world.js';

const params = ({asset}) => asset;

export const rows = {
    // The owner's own picture again: another user gets an asset of their own, and learns nothing of the owner's.
    'POST /assets': {answers: SIGNED_IN, body: ({picture}) => picture, multipart: true},
    'GET /assets/:id': {answers: OWNER_ONLY, params},
    'GET /assets/:id/display': {answers: OWNER_ONLY, params},
    // Only the owner is told that this asset is no video.
    'PUT /assets/:id/poster': {answers: [400, 404, 401], params, body: () => makePng()},
};
