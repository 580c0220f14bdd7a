import {countOf} from 'core/numbers';
import {nameOf} from 'core/scene';

/** "Ball", or "3 objects". */
export const selectionLabel = (objects) => (objects.length === 1 ? nameOf(objects[0]) : countOf(objects.length, 'object'));
