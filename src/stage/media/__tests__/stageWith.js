import {Texture} from 'three';
import {addRecord, blankEntries, createScene, newObject} from 'core/scene';
import {createSignal} from 'core/signal';
import {createStage} from 'stage/createStage';
import {createRandom} from '../../../../test/support/random.js';

/** A stage that draws on nothing, with a loader that answers from `contents`: a GLB, or what is known of a picture or video. */
export function stageWith() {
    const random = createRandom(1);
    const contents = new Map();
    const changed = createSignal();
    const fetchContent = async (id) => (contents.get(id) instanceof Error ? Promise.reject(contents.get(id)) : contents.get(id));
    const loader = {
        model: jest.fn(async (id) => ({bytes: new Uint8Array(await fetchContent(id)), textureFrom: async () => new Texture()})),
        picture: async (id) => ({...(await fetchContent(id)), texture: new Texture()}),
        video: fetchContent,
        onChange: changed.on,
    };
    const scene = createScene(blankEntries('Media'));
    const stage = createStage({loader});
    stage.show(scene);
    stage.setSurface({renderer: {shadowMap: {}, extensions: {has: () => false}, render() {}}, renderTo() {}, requestFrame: jest.fn()});

    function assetOf(content) {
        const assetId = random.uuid();
        contents.set(assetId, content);
        return assetId;
    }

    async function add(kind, assetId, fields) {
        const id = random.uuid();
        scene.apply([addRecord('objects', newObject({id, kind, assetId, ...fields}))]);
        await stage.whenReady();
        return id;
    }

    const partsOf = (id, flag = 'isMesh') => stage.viewOf(id).object3d.getObjectsByProperty(flag, true);

    return {scene, stage, loader, contents, announce: changed.emit, assetOf, add, partsOf};
}
