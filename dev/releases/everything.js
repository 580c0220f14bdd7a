import sharp from 'sharp';
import {CHART_TYPES} from '../../src/core/chart/schema.js';
import {FINISHES, SHAPES} from '../../src/core/geometry/schema.js';
import {ACTIONS} from '../../src/core/play/actions/index.js';
import {draftPart} from '../../src/core/play/rules/drafts.js';
import {TRIGGERS} from '../../src/core/play/rules/triggers.js';
import {createScene} from '../../src/core/scene/index.js';
import {BRUSHES} from '../../src/core/sketch/index.js';
import {createKit} from '../../src/core/templates/createKit.js';
import {makePng} from '../../test/support/fixtures.js';
import {makeAnimatedGlb, makeAnimation} from '../../test/support/mediaFixtures.js';
import {makeVideo} from '../../test/support/videoFixture.js';

const VIEW = {position: [0, 3, 12], target: [0, 1, 0]};

const SETTINGS = {
    backdrop: 'dusk',
    floor: true,
    ambient: 0.8,
    gravity: 'moon',
    hint: 'Tap the cube',
    viewpoint: VIEW,
    counters: [{id: 'score', name: 'Score'}],
};

const TABLE = {
    columns: [
        {name: 'Day', type: 'date'},
        {name: 'Rain', type: 'number', suffix: 'mm'},
        {name: 'Place', type: 'text'},
    ],
    rows: [
        ['2026-01-01', 4.5, 'Hills'],
        ['2026-01-02', null, 'Côte'],
        ['2026-01-03', 12, 'Hills'],
    ],
};

async function importOneOfEachType(assets) {
    const png = await makePng();
    const files = {
        png,
        jpg: await sharp(png).jpeg().toBuffer(),
        webp: await sharp(png).webp().toBuffer(),
        gif: await makeAnimation(),
        glb: await makeAnimatedGlb({textured: true}),
        mp4: await makeVideo({width: 32, height: 32, frames: 2}),
    };
    const ids = {};
    for (const [type, bytes] of Object.entries(files)) {
        ids[type] = (await assets.importBytes(bytes, {sourceUrl: `https://example.test/sample.${type}`})).id;
    }
    return ids;
}

function addShapes(kit) {
    const [cube] = SHAPES.map((type, index) =>
        kit[type](type, {at: [index - 4, 1, 0], turn: [0, 15 * index, 0], size: 0.5, color: '#4F9BE3', finish: FINISHES[index % FINISHES.length]}),
    );
    kit.cube('All defaults', {physics: {}});
    kit.sphere('Wrapped and attached', {texture: 'jpg', on: cube, at: [0, 1, 0], opacity: 0.5, sides: 8, hidden: true, locked: true});
    kit.sphere('Dynamic', {at: [0, 3, 2], physics: {body: 'dynamic', mass: 2, friction: 0.3, bounciness: 0.6, collider: 'sphere', touch: 'flick'}});
    kit.cube('Zone', {at: [2, 0.5, 2], physics: {body: 'kinematic', gravity: false, zone: true, invisible: true}});
    ['spin', 'orbit', 'bob'].forEach((type) => kit.cone(type, {at: [-2, 1, 2], motion: {type, period: 4, speed: 2, aroundId: cube}}));
    const [trackId, scriptId] = [kit.newId(), kit.newId()];
    const objectId = kit.cube('Recorded and scripted', {scriptId, motion: {type: 'path', loop: false, trackId}});
    kit.track({id: trackId, objectId, seconds: 2, poses: [{at: [0, 0, 0]}, {at: [1, 0, 0], turn: [0, 90, 0]}, {at: [1, 1, 0]}]});
    kit.entries.push({collection: 'scripts', record: {id: scriptId, objectId, source: 'let taps = 0;\ntaps += 1;\n', lastError: 'Stopped for being too slow'}});
    return cube;
}

function addSketch(kit) {
    const sketch = kit.sketch('Every brush', {at: [0, 1, 3], sketchProps: {drawsItself: true, seconds: 4}});
    const wave = (row) => [0, 1, 2, 3].map((step) => [step / 10, row / 10 + (step % 2) / 20, -step / 50]);
    BRUSHES.forEach(({name}, row) => sketch.draw(name, '#F0704F', 0.02, wave(row), {widths: [0.2, 1, 0.8, 0.4], normal: [0, 0, 1]}));
    // Another client may send plain points.
    kit.entries.push({collection: 'strokes', record: {id: kit.newId(), objectId: sketch.id, brush: 'tube', color: '#0B6E69', size: 0.01, points: wave(-1)}});
}

function addMedia(kit, assetIds) {
    const add = (kind, name, fields) => {
        const record = {id: kit.newId(), kind, name, position: [kit.entries.length / 10, 1, -2], rotation: [0, 0, 0, 1], scale: [1, 1, 1], ...fields};
        kit.entries.push({collection: 'objects', record});
    };
    add('image', 'PNG', {assetId: assetIds.png});
    add('image', 'WebP', {assetId: assetIds.webp});
    add('gif', 'GIF', {assetId: assetIds.gif});
    add('model', 'GLB', {assetId: assetIds.glb, modelProps: {clip: 'Hop', loop: false}});
    add('video', 'MP4', {assetId: assetIds.mp4, videoProps: {loop: false, sound: true}});
    add('webPanel', 'Page', {url: 'https://example.test/page', pageShape: 'tall'});
    add('otherClientsKind', 'Unknown', {otherClientsField: {kept: [1, 'two']}});
    kit.entries.push({collection: 'otherClientsList', record: {id: kit.newId(), kept: true}});
}

/** The entries of a small scene with one of every kind of object, record, brush, trigger, action and file. */
export async function oneOfEverything({assets, ports: {newId}}) {
    const assetIds = await importOneOfEachType(assets);
    const kit = createKit({title: 'Everything', settings: SETTINGS, newId, assetIds});
    const cube = addShapes(kit);
    addSketch(kit);
    addMedia(kit, assetIds);
    kit.text('Text', {content: 'Déjà vu\nΓειά', font: 'literata', size: 0.3, color: '#8B6FD6', depth: 0.1, align: 'left', faceViewer: true});
    ['point', 'spot', 'directional'].forEach((type) => kit.light(type, {type, color: '#FFFFFF', intensity: 2, range: 20, spread: 40}, {at: [0, 4, 0]}));
    CHART_TYPES.forEach((type) => kit.chart(type, TABLE, {type, title: 'Rain', across: 0, values: [1], label: 2}, {at: [4, 0, -4]}));

    const last = kit.step('Second', 'It waits for a rule.', VIEW, {next: 'wait'});
    kit.step('First', 'It hides the cube 🧊.', VIEW, {shows: {[cube]: false}, seconds: 3, next: last});

    const scene = createScene(kit.entries);
    const draft = (table, type, when) => draftPart(scene, table, type, {when, objectIds: [cube]}).part;
    const offered = [...ACTIONS.keys()].filter((type) => ACTIONS.get(type).label);
    for (const type of TRIGGERS.keys()) {
        const when = draft(TRIGGERS, type);
        kit.rule(when, ...(type === 'tap' ? offered : offered.slice(0, 1)).map((action) => draft(ACTIONS, action, when)));
    }
    return kit.entries;
}
