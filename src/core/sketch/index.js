export {DRAWING_SECONDS, STROKE_SIZE, strokePointCount} from './schema.js';
export {newStroke, pathOf, pathThrough} from './strokes.js';
export {BRUSHES, brushNamed} from './brushes.js';
