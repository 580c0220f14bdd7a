import * as z from 'zod';
import {idField} from '../fields.js';

export const chartObjectFields = {chartProps: z.looseObject({type: z.enum(['bars', 'lines', 'scatter']).default('bars')})};

/** A chart's data, kept apart from its object so that moving the chart doesn't resend it. */
export const tableFields = {objectId: idField};
