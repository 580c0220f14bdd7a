import {makePng} from '../../../test/support/fixtures.js';
import {publishScene} from '../../../test/support/publication.js';
import {createRemoteScene} from '../../../test/support/remoteScene.js';
import {cube} from '../../../test/support/sceneParts.js';

/** Stands for any 2xx status. */
export const OK = 'ok';

// The statuses that the owner, another user and no one get.
export const ANYONE = [OK, OK, OK];
export const SIGNED_IN = [OK, OK, 401];
export const OWNER_ONLY = [OK, 404, 401];

const PRIVATE = 'private-to-the-owner';

// Accounts serve in several worlds, so each world has a picture of its own.
let worlds = 0;

export const signUpPair = (server) => Promise.all([server.signUp({device: {kind: 'phone', name: PRIVATE}}), server.signUp()]);

/** An owner with a picture, a private scene and a published one, and another user. No answer to others may hold the `secrets`. */
export async function makeWorld(server, [owner, other]) {
    const picture = await makePng({width: 2 * ++worlds, height: 2});
    const asset = await owner.must.upload(picture, {fields: {sourceUrl: `https://example.test/${PRIVATE}`}});
    const objects = [cube(1, {assetId: asset.id})];
    const [scene, publication] = await Promise.all([createRemoteScene(owner, {title: PRIVATE, objects}), publishScene(owner, {}, {objects})]);
    return {server, owner, other, picture, asset, scene, publication, secrets: [PRIVATE, owner.email, scene.id, asset.storageKey]};
}
