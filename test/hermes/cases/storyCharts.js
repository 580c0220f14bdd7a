import {addChart} from '../../../src/core/chart/charts.js';
import {suggestColumns} from '../../../src/core/chart/choices.js';
import {layoutChart} from '../../../src/core/chart/layout/layoutChart.js';
import {markParts} from '../../../src/core/chart/meshes/markParts.js';
import {CHART_TYPES} from '../../../src/core/chart/schema.js';
import {describeMark} from '../../../src/core/chart/series.js';
import {readTable} from '../../../src/core/chart/table/readTable.js';
import {createPlay} from '../../../src/core/play/createPlay.js';
import {blankEntries, createScene} from '../../../src/core/scene/index.js';
import {addStep} from '../../../src/core/story/steps.js';
import {createRandom} from '../../support/random.js';

export const tolerance = 1e-6;

const TABLES = [
    '\uFEFFRegen, 2024\r\n\r\nStadt;Preis;Anteil\r\nZu\u0308rich;1.234,5 €;12%\r\nSão Paulo;−60,25 €;\r\n"Cork; Irland";(54) €;7 %\r\nSumme;1.120,25 €;19%',
    'Day\tTown\tRain\n21 March 2024\tOslo\t1,200.5\n21 March 2024\tRome\tn/a\n4/22/2024 2:30 PM\tOslo\t３０\n4/22/2024 2:30 PM\tRome\t8e2',
    ['Wing,Mass,Bill', ...Array.from({length: 200}, (_, row) => `${(row * 7) % 31},${row * 150},${row % 13}`)].join('\n'),
];

/** Untidy tables become charts of each type, and a timed story shows them one by one. */
export function run() {
    const {uuid} = createRandom(9);
    const scene = createScene(blankEntries('Lesson'));
    const charts = TABLES.map((text) => readTable(text)).flatMap((table) =>
        CHART_TYPES.map((type) => {
            const id = uuid();
            scene.apply(addChart(table, {id, tableId: uuid(), hidden: true, chartProps: {type, ...suggestColumns(table, type)}}));
            scene.apply(addStep(scene, {id: uuid(), seconds: 1, shows: {[id]: true}, viewpoint: {position: [0, 1, 4], target: [0, 1, 0]}}));
            const chart = scene.get(id).chartProps;
            const layout = layoutChart(chart, table, (text) => text.length * 0.6);
            const parts = markParts(layout).map(({name, geometry, matrices}) => [name, geometry.attributes.position.count, matrices?.length ?? 0]);
            return {table, layout, parts, tapped: describeMark(chart, table, layout.marks[0])};
        }),
    );

    const play = createPlay(scene, {now: () => 0});
    play.start();
    const shown = Array.from({length: 40}, () => {
        play.advance(0.25);
        return play.scene.all('objects').flatMap(({id, hidden}) => (hidden ? [] : id));
    });
    return {charts, shown};
}
