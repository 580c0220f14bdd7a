import {EXTMeshGPUInstancing} from '@gltf-transform/extensions';
import {Vector3} from 'three';
import {AppError} from 'core/errors';
import {removeRecord, setField} from 'core/scene';
import {makeGlb} from '../../../../test/support/fixtures.js';
import {makeAnimatedGlb, makeGlbNaming, withDocument, withJson} from '../../../../test/support/mediaFixtures.js';
import {problemsOf} from '../problems';
import {stageWith} from './stageWith';

const near = (numbers) => numbers.map((number) => expect.closeTo(number, 4));
const extentOf = ({min, max}) => [...min, ...max];

test('a model stands on its origin, wherever its file put it', async () => {
    const {stage, add, assetOf} = stageWith();
    const adrift = withJson(await makeGlb({size: [2, 1, 4]}), ({nodes}) => (nodes[0].translation = [30, -7, 5]));
    expect(extentOf(stage.boundsOf([await add('model', assetOf(adrift))]))).toEqual(near([-1, 0, -2, 1, 1, 2]));
});

test('bounds follow instances and skins, and a skin whose bone is missing doesn’t load', async () => {
    const {stage, add, assetOf} = stageWith();
    const instanced = await withDocument(await makeGlb(), (gltf, {node, accessor}) => {
        const instances = gltf.createExtension(EXTMeshGPUInstancing).createInstancedMesh();
        node.setExtension('EXT_mesh_gpu_instancing', instances.setAttribute('TRANSLATION', accessor('VEC3', new Float32Array([0, 0, 0, 5, 0, 0]))));
    });
    const skinned = await withDocument(await makeGlb(), (gltf, {node, accessor}) => {
        const joint = gltf.createNode().setScale([1, 3, 1]);
        const weights = Float32Array.from({length: 96}, (_, index) => (index % 4 ? 0 : 1));
        gltf.getRoot().getDefaultScene().addChild(joint);
        const [primitive] = node.setSkin(gltf.createSkin().addJoint(joint)).getMesh().listPrimitives();
        primitive.setAttribute('JOINTS_0', accessor('VEC4', new Uint8Array(96))).setAttribute('WEIGHTS_0', accessor('VEC4', weights));
    });
    const sizeOf = async (glb) => [...stage.localBounds(await add('model', assetOf(glb))).getSize(new Vector3())];
    expect(await sizeOf(instanced)).toEqual(near([6, 1, 1]));
    expect(await sizeOf(skinned)).toEqual(near([1, 3, 1]));

    const id = await add('model', assetOf(withJson(skinned, ({scenes}) => scenes[0].nodes.pop())));
    expect(problemsOf(stage).list()).toMatchObject([{id}]);
});

test('copies share geometry and textures, which go with the last copy', async () => {
    const {scene, loader, add, assetOf, partsOf} = stageWith();
    const assetId = assetOf(await makeGlb({textured: true}));
    const ids = [await add('model', assetId), await add('model', assetId)];
    const [[first], [second]] = ids.map((id) => partsOf(id));
    expect(loader.model).toHaveBeenCalledTimes(1);
    expect(second.geometry).toBe(first.geometry);
    expect(second.material.map).toBe(first.material.map);

    const freed = jest.fn();
    [first.geometry, first.material.map].forEach((resource) => resource.addEventListener('dispose', freed));
    scene.apply([removeRecord(ids[0])]);
    expect(freed).not.toHaveBeenCalled();
    scene.apply([removeRecord(ids[1])]);
    expect(freed).toHaveBeenCalledTimes(2);
});

test("glass, lights and cameras are made safe for a phone's scene", async () => {
    const {stage, add, assetOf, partsOf} = stageWith();
    const showy = withJson(await makeGlb(), (gltf) => {
        gltf.extensionsUsed = ['KHR_materials_transmission', 'KHR_lights_punctual'];
        gltf.extensions = {KHR_lights_punctual: {lights: [{type: 'directional', intensity: 1000}]}};
        gltf.cameras = [{type: 'perspective', perspective: {yfov: 1, znear: 1}}];
        gltf.materials = [{extensions: {KHR_materials_transmission: {transmissionFactor: 1}}}];
        Object.assign(gltf.nodes[0], {camera: 0, extensions: {KHR_lights_punctual: {light: 0}}});
    });
    const id = await add('model', assetOf(showy));
    stage.draw(0);
    expect(partsOf(id)[0].material).toMatchObject({transmission: 0, transparent: true, opacity: expect.closeTo(0.35)});
    expect([...partsOf(id, 'isLight'), ...partsOf(id, 'isCamera')]).toEqual([]);
});

test('a texture that is only named is left out, and never fetched', async () => {
    const {add, assetOf, partsOf} = stageWith();
    const fetching = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No requests'));
    const id = await add('model', assetOf(await makeGlbNaming('textures/wood.png')));
    expect(partsOf(id).map(({name, material}) => [name, material.map])).toEqual([['Box', null]]);
    expect(fetching).not.toHaveBeenCalled();
    fetching.mockRestore();
});

test('a chosen clip plays, and frames stop when nothing does', async () => {
    const {scene, stage, add, assetOf, partsOf} = stageWith();
    const id = await add('model', assetOf(await makeAnimatedGlb()));
    const [box] = partsOf(id);
    expect(stage.viewOf(id).clipNames()).toEqual(['Hop', 'Slide']);

    scene.apply([setField(id, 'modelProps.clip', 'Hop')]);
    [0, 1.25].forEach(stage.draw);
    expect([...box.position]).toEqual(near([0, 0.25, 0]));

    scene.apply([setField(id, 'modelProps', {clip: 'Slide', loop: false})]);
    [0, 1.25].forEach(stage.draw);
    expect([...box.position]).toEqual(near([1, 0, 0]));
    stage.surface().requestFrame.mockClear();
    stage.draw(0.1);
    expect(stage.surface().requestFrame).not.toHaveBeenCalled();
});

test('a rotation with more keys than values is left out of its clip', async () => {
    const {scene, stage, add, assetOf, partsOf} = stageWith();
    const id = await add('model', assetOf(withJson(await makeAnimatedGlb(), ({animations}) => (animations[0].channels[0].target.path = 'rotation'))));
    scene.apply([setField(id, 'modelProps.clip', 'Hop')]);
    [0, 0.5].forEach(stage.draw);
    expect([...partsOf(id)[0].quaternion]).toEqual([0, 0, 0, 1]);
});

test('one that fails is a placeholder until it is tried again, and the others load', async () => {
    const {stage, add, assetOf, contents, announce} = stageWith();
    const [unreached, broken] = [assetOf(new AppError('offline', 'No connection')), assetOf(Buffer.from('not a model'))];
    const ids = [await add('model', unreached), await add('model', broken), await add('model', assetOf(await makeGlb()))];
    const loaded = () => stage.whenReady().then(() => ids.map((id) => Boolean(stage.viewOf(id).content())));
    expect(await loaded()).toEqual([false, false, true]);
    expect(problemsOf(stage).list()).toMatchObject([{message: 'No connection'}, {message: "Couldn't load"}]);

    contents.set(unreached, await makeGlb());
    announce();
    expect(await loaded()).toEqual([true, false, true]);

    contents.set(broken, await makeGlb());
    problemsOf(stage).list()[0].retry();
    expect(await loaded()).toEqual([true, true, true]);
    expect(problemsOf(stage).list()).toEqual([]);
});
