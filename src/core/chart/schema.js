import * as z from 'zod';
import {idField, textField} from '../fields.js';
import {LIMITS, MB} from '../limits.js';

export const CHART_LIMITS = {rows: 5000, columns: 40, series: 8, cellLength: 200, bytes: 2 * MB};

export const CHART_TYPES = ['bars', 'lines', 'scatter'];

export const chartTitleField = textField('The title', {max: LIMITS.titleLength});

const columnIndex = z
    .int()
    .min(0)
    .max(CHART_LIMITS.columns - 1);

export const chartSchema = z.looseObject({
    type: z.enum(CHART_TYPES).default('bars'),
    title: chartTitleField.default(''),
    across: columnIndex.nullish(),
    values: z.array(columnIndex).max(CHART_LIMITS.series, `A chart shows at most ${CHART_LIMITS.series} columns`).default([]),
    depth: columnIndex.nullish(),
    label: columnIndex.nullish(),
    group: columnIndex.nullish(),
    showValues: z.boolean().default(true),
});

export const chartObjectFields = {chartProps: chartSchema.prefault({})};

const unitField = z.string().max(12).optional();

const columnSchema = z.looseObject({
    name: z.string().max(CHART_LIMITS.cellLength),
    type: z.enum(['number', 'date', 'text']),
    prefix: unitField,
    suffix: unitField,
});

const isCell = (cell) => cell === null || Number.isFinite(cell) || (typeof cell === 'string' && cell.length <= CHART_LIMITS.cellLength);

/** A chart's data, kept apart from its object so that moving the chart doesn't resend it. A missing value is null. */
export const tableFields = {
    objectId: idField,
    columns: z.array(columnSchema).max(CHART_LIMITS.columns, `Limit reached: a table holds ${CHART_LIMITS.columns} columns`).default([]),
    // One pass over the cells: a schema for each of 200,000 would hold a phone up.
    rows: z
        .array(z.unknown())
        .max(CHART_LIMITS.rows, 'Limit reached: a table holds 5,000 rows')
        .refine(
            (rows) => rows.every((row) => Array.isArray(row) && row.length <= CHART_LIMITS.columns && row.every(isCell)),
            'A row must be a list of numbers, short texts and nulls',
        )
        .default([]),
};
