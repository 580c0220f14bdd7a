import {basename} from 'node:path';
import sharp from 'sharp';
import {assetIdOf} from '../../src/core/media/assetId.js';
import {colorDistance, quadrantMeans} from '../support/mediaFixtures.js';
import {hasSamples, listSamples, readSample} from '../support/samples.js';
import {editorOf} from './support/editor.js';
import {chooseFiles, importFiles} from './support/importing.js';
import {expect, test} from './support/index.js';

const CELL = 240;
const COLUMNS = 7;
// The GPU smooths in linear light, which brightens fine detail. The server's test holds the files themselves to three levels.
const LEVELS_ALLOWED = 10;

test.skip(!hasSamples, 'SAMPLES_DIR is not set');

const samplesIn = (...folders) => listSamples().filter(({path}) => folders.includes(path.split('/')[0]));
const filesOf = (samples) => Object.fromEntries(samples.map(({path}) => [basename(path), readSample(path)]));

// Runs in the page: draws one object alone, and gives the picture and where in it the object is.
async function drawAlone(assetId) {
    const {stage} = window.scenelark;
    await stage.whenReady();
    const {id, kind} = stage.scene.all('objects').find((object) => object.assetId === assetId);
    const node = stage.node(id);
    stage.scene.all('objects').forEach((object) => (stage.node(object.id).visible = object.id === id));
    stage.overlay.visible = false;
    node.updateWorldMatrix(true, false);
    const eye = stage.view.target().fromArray(kind === 'model' ? [3, 2, 4] : [0, 0, 5]);
    stage.view.goTo({target: [...node.position], position: [...node.localToWorld(eye)]}, {seconds: 0});
    stage.view.frame(stage.corners([id]), {seconds: 0, nearest: 0});
    stage.invalidate();
    stage.draw(0);
    const canvas = stage.surface().renderer.domElement;
    const corners = stage.corners([id]).map(stage.project);
    const [xs, ys] = ['x', 'y'].map((axis) => corners.map((corner) => Math.round((corner[axis] * canvas.width) / stage.view.size.width)));
    const {min, max} = stage.localBounds(id);
    const meshes = stage.viewOf(id).content().object3d.getObjectsByProperty('isMesh', true);
    const drawn = {
        kind,
        png: canvas.toDataURL().split(',')[1],
        region: {left: Math.min(...xs), top: Math.min(...ys), width: Math.max(...xs) - Math.min(...xs), height: Math.max(...ys) - Math.min(...ys)},
        size: [...max.sub(min)],
        base: stage.boundsOf([id]).min.y,
        triangles: meshes.reduce((sum, {geometry, count = 1}) => sum + (count * (geometry.index ?? geometry.attributes.position).count) / 3, 0),
    };
    node.visible = false;
    return drawn;
}

async function saveContactSheet(name, drawings) {
    const cells = drawings.map(async ({png, region}, index) => ({
        input: await sharp(png)
            .extract(region)
            .resize(CELL - 8, CELL - 8, {fit: 'contain', background: 'white'})
            .toBuffer(),
        left: (index % COLUMNS) * CELL + 4,
        top: Math.floor(index / COLUMNS) * CELL + 4,
    }));
    const create = {width: COLUMNS * CELL, height: Math.ceil(cells.length / COLUMNS) * CELL, channels: 3, background: 'white'};
    await sharp({create})
        .composite(await Promise.all(cells))
        .toFile(`test-results/samples-${name}.png`);
}

/** Imports the samples, calls `check` with how each is drawn, and leaves a contact sheet in test-results/. */
async function importAndDraw(phone, name, samples, check) {
    const {page} = phone;
    await editorOf(phone).create(name);
    // Drawing them as they arrive, without a GPU, would take most of the test's time.
    await page.evaluate(() => {
        const {stage} = window.scenelark;
        stage.surface().requestFrame = () => {};
        stage.view.reduceMotion = true;
        stage.scene.watch((changed) => changed.forEach(({id}) => Object.assign(stage.node(id) ?? {}, {visible: false})));
    });
    await importFiles(phone, filesOf(samples));
    const drawings = [];
    for (const sample of samples) {
        const assetId = assetIdOf(sample.sha256);
        if (!['glb', 'mp4'].includes(sample.type)) {
            const stored = () => page.evaluate((folder) => window.scenelark.ports.files.list(folder), `${phone.user.id}/assets/${assetId}`);
            await expect.poll(stored).toContainEqual(expect.stringMatching(/^display\.\w+$/));
        }
    }
    for (const sample of samples) {
        const drawn = await page.evaluate(drawAlone, assetIdOf(sample.sha256));
        drawings.push({...drawn, png: Buffer.from(drawn.png, 'base64')});
        expect.soft(drawn.base, sample.path).toBeCloseTo(0, 2);
        await check(sample, drawings.at(-1));
    }
    await saveContactSheet(name, drawings);
}

test('sample models have their triangles and bounds', async ({phone}) => {
    test.slow();
    await importAndDraw(phone, 'models', samplesIn('models'), ({path, expected}, {triangles, size}) => {
        const misfit = Math.max(...size.map((side, axis) => Math.abs(side - expected.sizeMetres[axis]) / (expected.sizeMetres[axis] || 1)));
        expect.soft(triangles, path).toBe(expected.triangles);
        expect.soft(misfit, path).toBeLessThan(0.01);
    });
});

test('sample pictures, animations and videos are upright, in their own colours', async ({phone}) => {
    test.slow();
    await importAndDraw(phone, 'pictures', samplesIn('images', 'gifs', 'videos'), async ({path, type, expected}, {kind, size, png, region}) => {
        const {width = expected.displayWidth, height = expected.displayHeight} = expected;
        expect.soft(kind, path).toBe((type === 'mp4' && 'video') || (expected.frameCount > 1 ? 'gif' : 'image'));
        expect.soft(size[0] / size[1], path).toBeCloseTo(width / height, 2);
        if (expected.quadrantMeans && !expected.hasAlpha && width % 2 === 0) {
            expect.soft(colorDistance(await quadrantMeans(png, region), expected.quadrantMeans), path).toBeLessThanOrEqual(LEVELS_ALLOWED);
        }
    });

    for (const sample of samplesIn('refused')) {
        await chooseFiles(phone, filesOf([sample]));
        const refusal = phone.page.getByRole('alert').filter({hasText: basename(sample.path)});
        await expect(refusal).toContainText('Unsupported or too large');
        await refusal.getByRole('button', {name: 'Dismiss'}).tap();
    }
});
