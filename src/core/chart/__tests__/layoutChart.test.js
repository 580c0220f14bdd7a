import {Color, Ray, Vector3} from 'three';
import {carryColumns, suggestChart, suggestColumns} from '../choices.js';
import {numberAxis} from '../layout/axes.js';
import {layoutChart} from '../layout/layoutChart.js';
import {SERIES_COLORS} from '../palette.js';
import {pickMark} from '../pickMark.js';
import {CHART_TYPES, chartSchema} from '../schema.js';
import {describeMark} from '../series.js';
import {readTable} from '../table/readTable.js';

const measure = (text) => text.length * 0.6;

function chartOf(text, type, more) {
    const table = readTable(text);
    const chart = chartSchema.parse({...(type ? {type, ...suggestColumns(table, type)} : suggestChart(table)), ...more});
    const layout = layoutChart(chart, table, measure);
    return {table, chart, layout, texts: layout.labels.map((label) => label.text)};
}

const lines = (header, count, rowAt) => [header, ...Array.from({length: count}, (_, index) => rowAt(index))].join('\n');

describe('bars', () => {
    test('start at zero, so their lengths compare as their values do', () => {
        const {layout, texts} = chartOf('Class,Score\nOak,96\nAsh,48');
        const [oak, ash] = layout.marks.map(({y}) => y - layout.bar.base);
        expect(oak / ash).toBeCloseTo(2);
        expect(texts).toEqual(['0', '20', '40', '60', '80', '100', 'Oak', 'Ash', '96', '48', 'Score']);
    });

    test('tell negative, zero and missing values apart', () => {
        const {layout, texts} = chartOf('Month,Profit\nJul,$20000\nAug,-$10000\nSep,0\nOct,');
        expect(layout.marks.map(({shape, y}) => `${shape} ${Math.sign(y - layout.bar.base)}`)).toEqual(['bar 1', 'bar -1', 'bar 0', 'ring 0']);
        expect(texts).toEqual(expect.arrayContaining(['−$10k', '$0', '$20k', 'No value']));
    });

    test('give a repeated label its own place', () => {
        expect(new Set(chartOf('Name,Score\nAna,1\nAna,2\nBo,3').layout.marks.map(({x}) => x)).size).toBe(3);
    });

    test('from a long table are those from the wide one', () => {
        const places = ({layout}) => layout.marks.map(({x, y, z, color}) => [x, y, z, color]);
        expect(places(chartOf('Month,Town,Rain\nJul,Oslo,5\nJul,Rome,1\nAug,Oslo,6\nAug,Rome,2'))).toEqual(
            places(chartOf('Month,Oslo,Rome\nJul,5,1\nAug,6,2')),
        );
    });
});

test('a line is spaced by its dates, and breaks at a missing value', () => {
    const {layout} = chartOf('Day,Rain\n2024-01-04,3\n2024-01-01,1\n2024-01-02,2\n2024-01-05,\n2024-01-06,5', 'lines');
    const [first, second] = layout.links.map(({from, to}) => to.x - from.x);
    expect(layout.links.map(({from, to}) => `${from.value}-${to.value}`)).toEqual(['1-2', '2-3']);
    expect(second / first).toBeCloseTo(2);
});

test('a scatter names its three axes, and owns up to what it can’t place', () => {
    const {layout, texts, chart, table} = chartOf('Bird,Wing,Mass,Bill\nWren,5,10,1\nRook,30,450,6\nOwl,,300,2', 'scatter');
    expect(texts).toEqual(expect.arrayContaining(['Wing', 'Height: Mass', 'Depth: Bill', 'Left out: 1 incomplete point']));
    expect(describeMark(chart, table, layout.marks[1])).toMatchObject({title: 'Rook', lines: [{value: '30'}, {name: 'Mass', value: '450'}, {value: '6'}]});
});

test('the type suits the table', () => {
    expect(chartOf(lines('Town,Rain', 12, (at) => `Town ${at},${at}`)).chart.type).toBe('bars');
    expect(chartOf(lines('Year,Rain', 50, (at) => `${1970 + at},${at % 7}`)).chart).toMatchObject({type: 'lines', across: 0, values: [1]});
    expect(chartOf(lines('Wing,Mass,Bill', 50, (at) => `${(at * 7) % 31},${at},${at % 13}`)).chart).toMatchObject({type: 'scatter', depth: 2});
});

test.each([1, 3, 12, 40, 5000])('the labels of %i rows never overlap', (count) => {
    const {layout} = chartOf(
        lines('Town,Rain', count, (at) => `Little Snoring ${at},${at}`),
        'bars',
    );
    const labels = layout.labels.filter(({lean}) => lean);
    expect(layout.marks).toHaveLength(count);
    expect(labels.length).toBeGreaterThanOrEqual(Math.min(count, 6));
    for (const a of labels) {
        const touching = labels.filter((b) => a.at[2] === b.at[2] && Math.abs(a.at[0] - b.at[0]) < ((measure(a.text) + measure(b.text)) / 2) * a.size);
        expect(touching).toEqual([a]);
    }
});

test.each(CHART_TYPES)('%s of flat, tiny, vast or mismatched data have finite places', (type) => {
    const layouts = ['a,b\n0,0', 'a,b\n5,5\n5,5', 'a,b\n1e-9,2e-9\n3e-9,1e90', 'a,b\n2024-01-01,-1'].map((text) => chartOf(text, type).layout);
    layouts.push(chartOf('a,b\nx,1', type, {across: 9, values: [0, 7], group: 5}).layout);
    for (const {frame, marks, labels} of layouts) {
        const numbers = [...Object.values(frame), ...marks.flatMap(({x, y, z, size}) => [x, y, z, size]), ...labels.flatMap(({at, size}) => [...at, size])];
        expect(numbers.filter((number) => !Number.isFinite(number))).toEqual([]);
    }
});

test('a tap finds the nearest bar under it, or one within a thumb', () => {
    const {layout, chart, table} = chartOf('Month,Oslo,Rome\nJul,90 mm,20 mm\nAug,80 mm,30 mm');
    const tap = (x, y) => pickMark(layout, new Ray(new Vector3(x, y, 3), new Vector3(0, 0, -1)), 0.02)?.mark;
    const {x, y} = layout.marks.find(({value}) => value === 90);
    expect([tap(x, 0.1), tap(x, y - 0.1), tap(x, y + 0.04), tap(x, y + 0.5)].map((mark) => mark?.value)).toEqual([20, 90, 90, undefined]);
    expect(describeMark(chart, table, tap(x, 0.1))).toMatchObject({title: 'Jul', lines: [{name: 'Rome', value: '20 mm'}]});
});

test('new data keeps the chosen columns by name', () => {
    const {chart, table} = chartOf('Month,Oslo,Rome\nJul,5,1', 'bars', {values: [2]});
    expect(carryColumns(chart, table.columns, readTable('Rome,Month,Bern\n2,Aug,3'))).toMatchObject({across: 1, values: [0]});
});

// Machado, Oliveira and Fernandes (2009), at full severity, on linear RGB.
const VISIONS = {
    typical: [1, 0, 0, 0, 1, 0, 0, 0, 1],
    protanopia: [0.152286, 1.052583, -0.204868, 0.114503, 0.786281, 0.099216, -0.003882, -0.048116, 1.051998],
    deuteranopia: [0.367322, 0.860646, -0.227968, 0.280085, 0.672501, 0.047413, -0.01182, 0.04294, 0.968881],
    tritanopia: [1.255528, -0.076749, -0.178779, -0.078411, 0.930809, 0.147602, 0.004733, 0.691367, 0.3039],
};
const RGB_TO_WHITE_XYZ = [0.4339, 0.3762, 0.1899, 0.2126, 0.7152, 0.0722, 0.0177, 0.1095, 0.8728];

test.each(Object.keys(VISIONS))('the colours stay apart with %s vision', (vision) => {
    const times = (m, v) => [0, 3, 6].map((at) => Math.min(1, Math.max(0, m[at] * v[0] + m[at + 1] * v[1] + m[at + 2] * v[2])));
    const labs = SERIES_COLORS.map((hex) => {
        const [x, y, z] = times(RGB_TO_WHITE_XYZ, times(VISIONS[vision], new Color(hex).toArray())).map(Math.cbrt);
        return new Vector3(116 * y - 16, 500 * (x - y), 200 * (y - z));
    });
    const close = labs.flatMap((a, at) => labs.slice(0, at).flatMap((b, other) => (a.distanceTo(b) < 20 ? [[other, at, a.distanceTo(b)]] : [])));
    expect(close).toEqual([]);
});

test('an axis ends soon after its largest value', () => {
    expect([146, 96, 12].map((value) => numberAxis([value], [0, 1], {fromZero: true}).ticks.pop().value)).toEqual([150, 100, 12]);
});
