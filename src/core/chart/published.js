import {createScene} from '../scene/index.js';
import {tableOf, usableChoices} from './series.js';

function trimChart(scene, object, table) {
    const {values, ...singles} = usableChoices(object.chartProps, table);
    const shown = [...table.columns.keys()].filter((index) => [...values, ...Object.values(singles)].includes(index));
    const moved = (index) => (index === null ? null : shown.indexOf(index));
    const choices = {values: values.map(moved), ...Object.fromEntries(Object.entries(singles).map(([key, index]) => [key, moved(index)]))};
    const pick = (list) => shown.map((index) => list[index] ?? null);
    const stored = scene.stored(object.id);
    return [
        {...stored, chartProps: {...stored.chartProps, ...choices}},
        {...scene.stored(table.id), columns: pick(table.columns), rows: table.rows.map(pick)},
    ];
}

/** A scene's entries for other people: each chart keeps only the columns that it shows. The rest of a sheet may be a class's names. */
export function withoutUnshownColumns(entries) {
    const scene = createScene(entries.filter(({collection, record}) => collection === 'tables' || (collection === 'objects' && record.kind === 'chart')));
    const charts = scene.all('objects').filter((object) => object.chartProps && tableOf(scene, object).id);
    const trimmed = new Map(charts.flatMap((object) => trimChart(scene, object, tableOf(scene, object))).map((record) => [record.id, record]));
    return entries
        .filter(({collection, record}) => collection !== 'tables' || trimmed.has(record.id))
        .map(({collection, record}) => ({collection, record: trimmed.get(record.id) ?? record}));
}
