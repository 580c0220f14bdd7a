import {addRecord, newObject, setFields} from '../scene/index.js';
import {carryColumns, suggestChart} from './choices.js';
import {tableOf} from './series.js';

/**
 * Edits that add a chart of a table (`{columns, rows, title?}`). `chartProps` overrides what is suggested for it, and the
 * other `fields` are the object's own.
 */
export function addChart({columns, rows, title = ''}, {id, tableId, chartProps, ...fields}) {
    const chart = {...suggestChart({columns, rows}), title, ...chartProps};
    return [
        addRecord('objects', newObject({id, kind: 'chart', chartProps: chart, ...fields})),
        addRecord('tables', {id: tableId, objectId: id, columns, rows}),
    ];
}

/** Edits that change some of a chart's choices. */
export const setChart = (id, changes) => setFields(id, Object.fromEntries(Object.entries(changes).map(([key, value]) => [`chartProps.${key}`, value])));

/** Edits that change a chart's cells, rows or column names, with every column staying where it is. */
export const setTable = (scene, object, {columns, rows}) => setFields(tableOf(scene, object).id, {columns, rows});

/** Edits that give a chart a table with other columns. A chart that has lost its table gets one under `newId()`. */
export function replaceTable(scene, object, {columns, rows}, newId) {
    const old = tableOf(scene, object);
    const tableId = old.id ?? newId();
    return [
        addRecord('tables', {...scene.stored(tableId), id: tableId, objectId: object.id, columns, rows}),
        ...setChart(object.id, carryColumns(object.chartProps, old.columns, {columns, rows})),
    ];
}
