import {CHART_LIMITS} from './schema.js';

const FEW_ROWS = 16;

const indexesOf = ({columns}, wanted) => columns.flatMap((column, index) => (wanted(column, index) ? [index] : []));

const distinct = ({rows}, ...indexes) => new Set(rows.map((row) => indexes.map((index) => row[index]).join('\n'))).size;

const rises = ({rows}, index) => rows.every((row, at) => at === 0 || row[index] >= rows[at - 1][index]);

export const numberColumns = (table) => indexesOf(table, ({type}) => type === 'number');

/** Whether a column has few enough different values for each to get a colour. */
export function canGroupBy({rows}, index) {
    const seen = new Set();
    return rows.every((row) => seen.add(row[index] ?? null).size <= CHART_LIMITS.series) && seen.size > 1;
}

/** The columns worth offering to colour by. */
export const groupColumns = (table) =>
    indexesOf(table, ({type}, index) => canGroupBy(table, index) && (type === 'text' || distinct(table, index) * 2 <= table.rows.length));

function suggestScatter(table) {
    const numbers = numberColumns(table);
    const group = groupColumns(table).find((index) => table.columns[index].type === 'text') ?? null;
    const [label = null] = indexesOf(table, ({type}, index) => type !== 'number' && index !== group);
    return {across: numbers[0], values: [numbers[1]], depth: numbers[2] ?? null, label, group};
}

/** Which columns a chart of a type starts with. */
export function suggestColumns(table, type) {
    const numbers = numberColumns(table);
    if (type === 'scatter' && numbers.length > 1) {
        return suggestScatter(table);
    }
    const labels = indexesOf(table, (column) => column.type !== 'number');
    const countsUp =
        numbers[0] === 0 && numbers.length > 1 && (labels.length === 0 || (rises(table, 0) && table.rows.every(([cell]) => Number.isInteger(cell))));
    const across = countsUp ? 0 : (labels[0] ?? null);
    const measures = numbers.filter((index) => index !== across);
    const unitOf = (index) => `${table.columns[index].prefix} ${table.columns[index].suffix}`;
    const values = measures.filter((index) => unitOf(index) === unitOf(measures[0])).slice(0, CHART_LIMITS.series);
    // A long table, such as year, country and value, repeats each label once for each group.
    const repeats = across !== null && distinct(table, across) < table.rows.length;
    const completes = (index) => index !== across && index !== values[0] && distinct(table, across, index) === table.rows.length;
    const group = repeats ? (groupColumns(table).find(completes) ?? null) : null;
    return {across, values: group === null ? values : values.slice(0, 1), depth: null, label: null, group};
}

/** The chart that suits a table: bars for a few rows, lines along a long run of dates or rising numbers, else a scatter. */
export function suggestChart(table) {
    const {across} = suggestColumns(table, 'bars');
    const kind = table.columns[across]?.type;
    let type = 'bars';
    if (table.rows.length > FEW_ROWS && (!kind || kind === 'date' || (kind === 'number' && rises(table, across)))) {
        type = 'lines';
    } else if (numberColumns(table).length > 1 && table.rows.length > (kind === 'number' ? FEW_ROWS : 4 * FEW_ROWS)) {
        type = 'scatter';
    }
    return {type, ...suggestColumns(table, type)};
}

/** The choices for another type. Bars and lines read their columns alike, so they keep them. */
export const changeType = (chart, table, type) => ({type, ...((type === 'scatter') !== (chart.type === 'scatter') && suggestColumns(table, type))});

/** A chart's choices for new data: the columns of the same names where there are any, or else a fresh suggestion. */
export function carryColumns(chart, oldColumns, table) {
    const find = (index) => indexesOf(table, ({name}) => name === oldColumns[index]?.name)[0] ?? null;
    const values = chart.values.map(find).filter((index) => table.columns[index]?.type === 'number');
    const fresh = suggestColumns(table, chart.type);
    return values.length > 0
        ? {values, across: find(chart.across) ?? fresh.across, depth: find(chart.depth), label: find(chart.label), group: find(chart.group)}
        : fresh;
}
