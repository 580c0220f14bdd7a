import {canGroupBy} from './choices.js';
import {formatCell} from './format.js';
import {SERIES_COLORS} from './palette.js';

const EMPTY_TABLE = {columns: [], rows: []};

/** A chart's table, or an empty one while it is on its way from another device. */
export function tableOf(scene, object) {
    const [table] = scene.ownedBy(object.id, 'tables');
    return table?.rows && table.columns ? table : EMPTY_TABLE;
}

/** A chart's choices, without any that its table can't meet. Two people's edits can combine into such a pair. */
export function usableChoices(chart, table) {
    const present = (index) => (table.columns[index] ? index : null);
    const isNumber = (index) => table.columns[index]?.type === 'number';
    const group = table.columns[chart.group] && canGroupBy(table, chart.group) ? chart.group : null;
    return {
        across: present(chart.across),
        values: chart.values.filter(isNumber).slice(0, group === null ? undefined : 1),
        depth: chart.type === 'scatter' && isNumber(chart.depth) ? chart.depth : null,
        label: chart.type === 'scatter' ? present(chart.label) : null,
        group,
    };
}

/**
 * What gets a colour of its own: each column of values, or each value of the group column.
 * @returns {{name: string, color: string, points: {row: number, column: number, value: number | null}[]}[]}
 */
export function seriesOf({values, group}, {columns, rows}) {
    const pointsOf = (column) => rows.map((cells, row) => ({row, column, value: typeof cells[column] === 'number' ? cells[column] : null}));
    let series = values.map((column) => ({name: columns[column].name, points: pointsOf(column)}));
    if (group !== null && series.length > 0) {
        const groupOf = ({row}) => rows[row][group] ?? null;
        const [{points}] = series;
        series = [...new Set(points.map(groupOf))].map((key) => ({
            name: formatCell(key, columns[group]),
            points: points.filter((point) => groupOf(point) === key),
        }));
    }
    return series.map((one, index) => ({...one, color: SERIES_COLORS[index]}));
}

/** What a tap on a mark says: `{title, color, lines: [{name, value}]}`. */
export function describeMark(chart, table, {row, column, color}) {
    const {across, depth, label, group} = usableChoices(chart, table);
    const cellAt = (index) => formatCell(table.rows[row][index], table.columns[index]);
    const isMeasured = chart.type === 'scatter' && table.columns[across]?.type === 'number';
    const known = (indexes) => [...new Set(indexes)].filter((index) => table.columns[index]);
    return {
        color,
        title:
            known([label, isMeasured ? null : across, group])
                .map(cellAt)
                .join(' · ') || `Row ${row + 1}`,
        lines: known([isMeasured ? across : null, column, depth]).map((index) => ({name: table.columns[index].name, value: cellAt(index)})),
    };
}
