import {Vector3} from 'three';
import {createRandom} from '../../../../test/support/random.js';
import {blankEntries, createScene, duplicateObjects} from '../../scene/index.js';
import {addChart, replaceTable, setTable} from '../charts.js';
import {layoutChart} from '../layout/layoutChart.js';
import {withoutUnshownColumns} from '../published.js';
import {tableOf} from '../series.js';
import {canSwap, cellSchema, swapped, withCell, withoutColumn} from '../table/editTable.js';
import {readTable} from '../table/readTable.js';

const {uuid} = createRandom(2);
const table = readTable('Month,Oslo,Rome\nJul,5,1\nAug,6,');

function sceneWithChart() {
    const scene = createScene(blankEntries('Rain'));
    const id = uuid();
    scene.apply(addChart(table, {id, tableId: uuid()}));
    return {scene, chart: () => scene.get(id)};
}

test.each([
    ['number', '−1,5', -1.5],
    ['number', '$1,200.50', 1200.5],
    ['number', '1.234', 1.234],
    ['number', ' ', null],
    ['number', '1,234', 'That can be read in two ways. Type 1234 or 1.234'],
    ['number', '2k', 'Type the number without “k”'],
    ['number', 'lots', 'Type a number, or nothing for a missing value'],
    ['date', '21/3/2024', '2024-03-21'],
    ['date', '1/3/2024', 'Type the date as year-month-day, like 2024-03-21'],
    ['text', ' n/a ', 'n/a'],
])('typing into a %s cell: %j', (type, typed, outcome) => {
    const {data, error} = cellSchema({type, prefix: '$'}).safeParse(typed);
    expect(error ? error.issues[0].message : data.cell).toBe(outcome);
});

test('deleting a column leaves the chart on the others', () => {
    const {scene, chart} = sceneWithChart();
    scene.apply(replaceTable(scene, chart(), withoutColumn(table, 1), uuid));
    expect(chart().chartProps.values.map((index) => tableOf(scene, chart()).columns[index].name)).toEqual(['Rome']);
});

test('a duplicate has data of its own', () => {
    const {scene, chart} = sceneWithChart();
    const {edits, ids} = duplicateObjects(scene, [chart().id], {newId: uuid, offset: new Vector3()});
    scene.apply(edits);
    scene.apply(setTable(scene, chart(), withCell(table, 0, 1, 99)));
    expect([chart(), scene.get(ids[0])].map((object) => tableOf(scene, object).rows[0][1])).toEqual([99, 5]);
});

test('rows and columns swap, unless the columns are in different units', () => {
    expect(swapped(table)).toMatchObject({columns: [{}, {name: 'Jul'}, {name: 'Aug'}], rows: readTable('Town,Jul,Aug\nOslo,5,6\nRome,1,').rows});
    expect([table, readTable('Town,Rain,Sun\nOslo,5 mm,6%')].map(canSwap)).toEqual([true, false]);
});

test('a published chart looks the same without the columns that it doesn’t show', () => {
    const scene = createScene(blankEntries('Heights'));
    const id = uuid();
    scene.apply(
        addChart(readTable('Pupil,Age,Grade,Height\nAna,11,77,140\nBo,12,88,150'), {id, tableId: uuid(), chartProps: {across: 1, values: [3], label: 0}}),
    );
    const published = createScene(withoutUnshownColumns(scene.entries()));
    const layoutIn = (source) => layoutChart(source.get(id).chartProps, tableOf(source, {id}), (text) => text.length);
    expect(tableOf(published, {id}).rows.flat()).toEqual([11, 140, 12, 150]);
    expect(JSON.stringify(published.entries())).not.toMatch(/Pupil|Grade/);
    expect(layoutIn(published).labels).toEqual(layoutIn(scene).labels);
});
