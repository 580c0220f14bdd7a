import {createSketchView} from './sketchView';

export const sketchViews = {sketch: createSketchView};
