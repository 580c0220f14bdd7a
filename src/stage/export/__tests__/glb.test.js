import {validateBytes} from 'gltf-validator';
import {AnimationMixer, Box3, Color, Texture, Vector3} from 'three';
import {addChart} from 'core/chart/charts';
import {glbLosses} from 'core/export/glb/losses';
import {writeGlb} from 'core/export/glb/writeGlb';
import {AppError} from 'core/errors';
import {inspectBytes} from 'core/media/inspect';
import {splitGlb} from 'core/media/inspect/model';
import {motionPose} from 'core/motion/motion';
import {createScene, newObject} from 'core/scene';
import {BRUSHES, newStroke} from 'core/sketch';
import {TEMPLATES} from 'core/templates';
import {readTemplate} from '../../../../dev/templates/files';
import {sceneWith, shape} from '../../../../test/physics/games';
import {makeGlb, makePng} from '../../../../test/support/fixtures';
import {fullScene} from '../../../../test/support/fullScene';
import {numberedId} from '../../../../test/support/ids';
import {makeAnimatedGlb, makeGlbNaming, withDocument} from '../../../../test/support/mediaFixtures';
import {createMemoryFiles} from '../../../../test/support/memoryFiles';
import {nodeFonts} from '../../../../test/support/nodeFonts';
import {createRandom} from '../../../../test/support/random';
import {testEachSample} from '../../../../test/support/samples';
import {createStage} from '../../createStage';
import {MODEL} from '../../media/loadModel';
import {glbSources} from '../glbSources';

const ASSET = numberedId(500);

const object = (number, kind, fields) => newObject({id: numberedId(number), kind, name: `${kind} ${number}`, ...fields});

const load = (bytes) => MODEL.load({model: async () => ({bytes, textureFrom: async () => new Texture()})});

function boxOf(mesh) {
    mesh.updateWorldMatrix(true, false);
    return new Box3().setFromBufferAttribute(mesh.geometry.attributes.position).applyMatrix4(mesh.matrixWorld);
}

const errorsIn = async (bytes) => (await validateBytes(bytes, {maxIssues: 0})).issues.messages.filter(({severity}) => severity === 0);

async function glbOf(scene, sources, options) {
    const files = createMemoryFiles();
    await writeGlb({scene, to: 'out'}, {files, ...sources}, options);
    return files.readBytes('out');
}

/** Exports a scene, checks that the GLB is valid, and loads it as an imported model. */
async function exported(scene, assets = new Map(), info = {}) {
    const readStill = async (id) => ({bytes: new Uint8Array(assets.get(id)), info: {...(await inspectBytes(assets.get(id))), ...info}});
    const bytes = await glbOf(scene, glbSources(scene, {fonts: nodeFonts, readStill, scheme: 'light'}));
    expect(await errorsIn(bytes)).toEqual([]);
    const model = await load(bytes);
    const [root] = model.template.children;
    root.removeFromParent().updateMatrixWorld(true);
    const nodes = new Map();
    root.traverse((node) => nodes.set(node.userData.name, node));
    return {bytes, json: splitGlb(bytes).gltf, model, root, nodes};
}

test.each(TEMPLATES)('$title makes a valid GLB that imports, with each object named, attached, placed and coloured as it was', async (template) => {
    const {entries, assets} = await readTemplate(template);
    const scene = createScene(entries);
    const {bytes, nodes} = await exported(scene, assets);
    const stage = createStage({fonts: nodeFonts, loader: {picture: async () => ({texture: new Texture()}), onChange: () => () => {}}});
    stage.show(scene);
    await stage.whenReady();

    expect(await inspectBytes(bytes)).toMatchObject({kind: 'model', suitsPhone: true});
    for (const {id, name, parentId, shapeProps, assetId, physics} of scene.all('objects').filter((one) => stage.isShown(one.id))) {
        const node = nodes.get(name);
        expect(node.parent.userData.name).toBe(scene.get(parentId)?.name);
        expect(node.getWorldPosition(new Vector3()).distanceTo(stage.node(id).getWorldPosition(new Vector3()))).toBeCloseTo(0, 4);
        if (shapeProps && !physics?.invisible) {
            const mesh = nodes.get(`${name} body`) ?? node;
            const [box, drawn] = [mesh, stage.viewOf(id).object3d].map(boxOf);
            expect(box.min.distanceTo(drawn.min) + box.max.distanceTo(drawn.max)).toBeCloseTo(0, 3);
            expect(mesh.material.color.getHex()).toBe(stage.viewOf(id).object3d.material.color.getHex());
            expect(Boolean(mesh.material.map)).toBe(Boolean(assetId));
        }
    }
    stage.dispose();
});

test('every brush, also as a dot, and every kind of light', async () => {
    const lines = [
        [[0, 0, 0]],
        [
            [0, 0, 0],
            [0, 1, 0],
            [0, 0, 0],
            [1, 0, 0],
        ],
    ];
    const strokes = BRUSHES.flatMap(({name}) => lines.map((points) => ({objectId: numberedId(1), brush: name, color: '#FF0000', size: 0.05, points})));
    const lights = ['point', 'spot', 'directional'].map((type, index) =>
        object(2 + index, 'light', {lightProps: {type, color: '#00FF00', spread: 90, range: 4 * index}}),
    );
    const more = strokes.map((stroke, index) => ({collection: 'strokes', record: newStroke({id: numberedId(100 + index), ...stroke})}));
    const {json, nodes} = await exported(sceneWith({objects: [object(1, 'sketch'), ...lights], more}));

    expect(new Color().fromBufferAttribute(nodes.get('sketch 1').children[0].geometry.attributes.color, 0).getHexString()).toBe('ff0000');
    expect(json.extensions.KHR_lights_punctual.lights).toMatchObject([
        {type: 'point', intensity: 0},
        {type: 'spot', color: [0, 1, 0], range: 4, spot: {outerConeAngle: Math.PI / 4}},
        {type: 'directional'},
    ]);
});

test('a large sketch keeps 16-bit indices, and its export can be cancelled from its first stroke to its last megabyte', async () => {
    const scene = createScene(fullScene(createRandom(5), {objects: 1, strokes: 700}));
    const {json} = await exported(scene);
    const {primitives} = json.meshes[0];
    expect(primitives.length).toBeGreaterThan(json.materials.length);
    expect(new Set(primitives.map(({indices}) => json.accessors[indices].componentType))).toEqual(new Set([5123]));

    for (const share of [0.01, 0.92]) {
        const stop = new AbortController();
        const onProgress = jest.fn((done) => done > share && stop.abort());
        await expect(glbOf(scene, {}, {signal: stop.signal, onProgress})).rejects.toMatchObject({code: 'cancelled'});
        expect(onProgress.mock.lastCall[0]).toBeCloseTo(share, 1);
    }
});

test('a model’s sparse and unaligned arrays keep their values beside the others', async () => {
    const colors = Uint8Array.from({length: 72}, (_, index) => index);
    const shifts = Float32Array.from({length: 72}, (_, index) => (index === 7 ? 0.5 : 0));
    const glb = await withDocument(await makeGlb({textured: true}), (gltf, {node, accessor}) => {
        const [primitive] = node.getMesh().listPrimitives();
        primitive.setAttribute('COLOR_0', accessor('VEC3', colors).setNormalized(true));
        primitive.addTarget(gltf.createPrimitiveTarget().setAttribute('POSITION', accessor('VEC3', shifts).setSparse(true)));
    });
    const {nodes} = await exported(sceneWith({objects: [object(1, 'model', {assetId: ASSET})]}), new Map([[ASSET, glb]]));
    const {attributes, morphAttributes} = nodes.get('Box').geometry;
    expect([attributes.color.getZ(23) * 255, morphAttributes.position[0].getY(2)]).toEqual([expect.closeTo(71), 0.5]);
});

test('motion plays as it does in Play', async () => {
    const samples = [0, 1, 3].map((x, index) => ({t: 1000 * index, position: [x, 0, 0], rotation: [0, 0, 0, 1]}));
    const motions = [
        {type: 'spin', period: 4},
        {type: 'orbit', period: 6},
        {type: 'bob', period: 3, speed: 2},
        {samples, loop: false},
        {type: 'spin', autoplay: false},
    ];
    const scene = sceneWith({objects: motions.map((motion, index) => object(1 + index, 'shape', {position: [1, index, 0], motion}))});
    const {model, root, nodes} = await exported(scene);
    const mixer = new AnimationMixer(root);
    mixer.clipAction(model.clips.get('Motion')).play();

    expect([...model.clips].map(([name, {duration}]) => [name, duration])).toEqual([
        ['Motion', 12],
        ['Cued motion', 6],
    ]);
    for (const seconds of [0.4, 1.7, 5.1, 11.9]) {
        mixer.setTime(seconds);
        for (const mover of scene.all('objects').slice(0, 4)) {
            const [node, {position, rotation}] = [nodes.get(mover.name), motionPose(scene, mover, seconds)];
            expect(node.position.distanceTo(new Vector3(...position))).toBeCloseTo(0);
            expect(node.quaternion.angleTo(node.quaternion.clone().fromArray(rotation))).toBeCloseTo(0);
        }
    }
});

test('copies of a model share its meshes and textures, and each keeps its clips', async () => {
    const copies = [1, 2].map((number) => object(number, 'model', {assetId: ASSET, position: [3 * number, 1, 0], scale: [2, 2, 2]}));
    const {json, nodes} = await exported(sceneWith({objects: copies}), new Map([[ASSET, await makeAnimatedGlb({textured: true})]]));
    const box = new Box3().setFromObject(nodes.get('model 2'));

    expect([json.meshes.length, json.images.length]).toEqual([1, 1]);
    expect(json.animations.map(({name}) => name)).toEqual(['model 1: Hop', 'model 1: Slide', 'model 2: Hop', 'model 2: Slide']);
    expect([box.getCenter(new Vector3()).x, box.min.y]).toEqual([expect.closeTo(6), expect.closeTo(1)]);
});

test('a texture that a model only names is left out', async () => {
    const {json} = await exported(sceneWith({objects: [object(1, 'model', {assetId: ASSET})]}), new Map([[ASSET, await makeGlbNaming('wood.png')]]));
    expect(json.images).toBeUndefined();
});

testEachSample(
    'a real model keeps its size and clips',
    ({path}) => /Fox|Knight|Truck|Morph|Chair|Vase|Scenes|Light|Interpolation|Instanc/.test(path) && path.endsWith('.glb'),
    async (_sample, bytes) => {
        const {model} = await exported(sceneWith({objects: [object(1, 'model', {assetId: ASSET})]}), new Map([[ASSET, bytes]]));
        const original = await load(new Uint8Array(bytes));
        expect(model.box.max.distanceTo(original.box.max) + model.template.position.length()).toBeCloseTo(0);
        expect(model.clips.size).toBe(original.clips.size);
    },
);

test('an animation shows its first frame, upright and in proportion', async () => {
    const sheet = new Map([[ASSET, await makePng({width: 400, height: 100})]]);
    const {nodes} = await exported(sceneWith({objects: [object(1, 'gif', {assetId: ASSET})]}), sheet, {animation: {columns: 4, rows: 2}});
    const {position, uv} = nodes.get('gif 1').geometry.attributes;
    const corner = (index) => [position.getX(index), position.getY(index), uv.getX(index), uv.getY(index)];
    expect([corner(0), corner(3)]).toEqual([
        [-0.5, 0.25, 0, 0],
        [0.5, -0.25, 0.25, 0.5],
    ]);
});

test('a chart of 5,000 rows stays small', async () => {
    const scene = sceneWith({});
    const table = {columns: ['x', 'y'].map((name) => ({name, type: 'number'})), rows: Array.from({length: 5000}, (_, row) => [row, (row * 37) % 101])};
    ['scatter', 'bars', 'lines'].forEach((type, index) =>
        scene.apply(addChart(table, {id: numberedId(1 + index), tableId: numberedId(11 + index), chartProps: {type, across: 0, values: [1]}})),
    );
    const {bytes, json} = await exported(scene);
    expect(json.extensionsRequired).toEqual(['EXT_mesh_gpu_instancing']);
    expect(bytes.length).toBeLessThan(4000000);
});

test('what a GLB can’t carry is left out, and said', async () => {
    const objects = [
        object(1, 'shape', {physics: {body: 'dynamic'}}),
        object(2, 'shape', {hidden: true}),
        object(3, 'shape', {parentId: numberedId(2)}),
        object(4, 'webPanel', {url: 'https://example.test'}),
        object(5, 'hologram'),
        object(6, 'sketch'),
    ];
    const scene = sceneWith({objects, rules: [{when: {type: 'start'}}]});
    expect((await exported(scene)).json.meshes.map(({name}) => name)).toEqual(['shape 1']);
    expect(glbLosses(scene).leftOut).toEqual(['1 rule', 'physics', '2 hidden objects', '1 Web Panel', '1 unknown object', expect.stringContaining('backdrop')]);
});

test('an empty scene, and a file that isn’t on the device, are refused with the reason', async () => {
    const sources = {picture: () => Promise.reject(new AppError('offline', 'No connection'))};
    const globe = shape(1, 'sphere', [0, 0, 0], [1, 1, 1], {name: 'Globe', assetId: ASSET});
    await expect(glbOf(sceneWith({}), sources)).rejects.toThrow('nothing to put in a GLB');
    await expect(glbOf(sceneWith({objects: [globe]}), sources)).rejects.toMatchObject({
        message: '“Globe” can’t be exported',
        reason: expect.stringContaining('Connect'),
    });
});
