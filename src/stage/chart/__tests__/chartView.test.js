import {Vector3} from 'three';
import {addChart, setTable} from 'core/chart/charts';
import {FRAME_COLORS} from 'core/chart/palette';
import {withCell} from 'core/chart/table/editTable';
import {readTable} from 'core/chart/table/readTable';
import {SCENE, addRecord, blankEntries, createScene, newObject, setField} from 'core/scene';
import {numberedId} from '../../../../test/support/ids.js';
import {nodeFonts} from '../../../../test/support/nodeFonts.js';
import {createStage} from '../../createStage';
import {readValueAt} from '../readValueAt';

const [CHART, TABLE, WALL] = [1, 2, 3].map(numberedId);

async function staged(table, fields) {
    const scene = createScene(blankEntries('Rain'));
    scene.apply(addChart(table, {id: CHART, tableId: TABLE, ...fields}));
    const stage = createStage({fonts: nodeFonts});
    stage.show(scene);
    async function meshes() {
        await stage.whenReady();
        return [...stage.viewOf(CHART).object3d.children];
    }
    await meshes();
    return {scene, stage, meshes};
}

test.each(['bars', 'lines', 'scatter'])('5,000 rows of %s are one instanced mesh', async (type) => {
    const table = {columns: ['x', 'y'].map((name) => ({name, type: 'number'})), rows: Array.from({length: 5000}, (_, row) => [row, row % 7])};
    const {meshes} = await staged(table, {chartProps: {type}});
    expect((await meshes()).filter((mesh) => mesh.isInstancedMesh).map(({count}) => count)).toEqual([type === 'lines' ? 4999 : 5000]);
});

test('it is rebuilt for new data or a dark backdrop, but not for a move or for Play', async () => {
    const table = readTable('Month,Rain\nJul,44');
    const {scene, stage, meshes} = await staged(table);
    const [plate] = await meshes();
    scene.apply([setField(CHART, 'position', [1, 0, 0])]);
    stage.show(scene.fork());
    stage.show(scene);
    expect((await meshes())[0]).toBe(plate);

    scene.apply(setTable(scene, scene.get(CHART), withCell(table, 0, 1, 45)));
    expect((await meshes())[0]).not.toBe(plate);
    scene.apply([setField(SCENE, 'backdrop', 'space')]);
    expect((await meshes()).map(({material}) => `#${material.color.getHexString().toUpperCase()}`)).toContain(FRAME_COLORS.dark.ink);
});

test('a tap reads a moved and enlarged chart, unless something stands in front', async () => {
    const {scene, stage} = await staged(readTable('Month,Rain\nJul,44'), {position: [3, 0, 0], scale: [2, 2, 2]});
    stage.view.goTo({position: [3, 1.5, 8], target: [3, 1.5, 0]}, {seconds: 0});
    const onBar = stage.project(new Vector3(3, 1.5, 0));
    expect(readValueAt(stage, onBar)).toMatchObject({title: 'Jul', lines: [{name: 'Rain', value: '44'}]});
    scene.apply([addRecord('objects', newObject({id: WALL, kind: 'shape', position: [3, 1.5, 2]}))]);
    expect(readValueAt(stage, onBar)).toBeUndefined();
});
