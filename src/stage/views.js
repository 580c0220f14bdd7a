import {browserViews} from './browser';
import {chartViews} from './chart';
import {createLightView} from './light/lightView';
import {mediaViews} from './media';
import {createShapeView} from './shape/shapeView';
import {sketchViews} from './sketch';
import {createTextView} from './text/textView';
import {createUnknownView} from './unknownView';

/**
 * What draws one object. The stage gives it the object's pose and scale.
 * @typedef {object} View
 * @property {import('three').Object3D} object3d
 * @property {boolean} [intricate] an outline would blot it out, so when selected it has its corners marked
 * @property {(object: object, scene: object) => void} update at the start, and whenever the object changes
 * @property {(id: string, collection: string) => void} [ownedChanged] a record that it owns came, changed or went
 * @property {(seconds: number) => boolean} [tick] before each drawn frame, by the stage's clock; true asks for another
 * @property {(playing: boolean) => void} [setPlaying]
 * @property {() => import('three').Box3} [bounds] its unscaled box, where its meshes' boxes won't do
 * @property {() => Promise<void>} [ready] settles once it has loaded or failed
 * @property {() => void} dispose
 */

const VIEWS = new Map(
    Object.entries({...mediaViews, ...sketchViews, ...chartViews, ...browserViews, shape: createShapeView, light: createLightView, text: createTextView}),
);

const NEEDS = {shape: 'shapeProps', light: 'lightProps', text: 'textProps', chart: 'chartProps', webPanel: 'url'};

/** The maker of an object's view. What this version can't read gets a placeholder. */
export function viewMakerFor(object) {
    const readable = VIEWS.has(object.kind) && (!NEEDS[object.kind] || object[NEEDS[object.kind]]);
    return readable ? VIEWS.get(object.kind) : createUnknownView;
}
