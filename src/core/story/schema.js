import * as z from 'zod';
import {textField, viewpointField} from '../fields.js';

export const stepFields = {
    order: z.string().default('a0'),
    caption: textField('A caption', {max: 500}).default(''),
    viewpoint: viewpointField,
};
