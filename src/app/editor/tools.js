import {addTool} from './add';
import {browserTool} from './browser';
import {cameraTool} from './camera';
import {chartTool} from './chart';
import {historyTool, moreTool} from './chrome';
import {exportTool} from './export';
import {lightingTool} from './lighting';
import {liveTool} from './live';
import {mediaTool} from './media';
import {motionTool} from './motion';
import {physicsTool} from './physics';
import {playTool} from './play';
import {rulesTool} from './rules';
import {scriptTool} from './script';
import {selectTool} from './select';
import {shapesTool} from './shapes';
import {shareTool} from './share';
import {sketchTool} from './sketch';
import {storyTool} from './story';
import {textTool} from './text';

/**
 * What one folder adds to the editor. Every part is optional.
 * @typedef {object} Tool
 * @property {{label: string, hint?: string, icon: Function, place: 'bar' | 'tabletBar' | 'tabletHeader' | 'more', panel?: string, run?: Function, ownerOnly?: boolean}} [button]
 *   It opens `panel`, or calls `run(editor)`. On a phone, only 'bar' buttons are outside More.
 * @property {{title: string, hint: string, icon: Function, run: Function}[]} [addTiles] for the Add sheet
 * @property {Object<string, Function>} [panels] components that render a Panel; `editor.openPanel(key, props)` shows one
 * @property {Object<string, Function>} [modes] components that replace all bars and panels; see `editor.enterMode`
 *   One that hides the scene sets its `coversScene`, and nothing is drawn behind it.
 * @property {Object<string, Function>} [inspectors] by kind: a part of the Edit panel, given `{objects}`
 * @property {Object<string, {label: string, run: Function}>} [openers] by kind: reopens an object in its tool, by `run(editor, id)`
 * @property {Function} [ViewButton] a round button at the scene's right edge
 * @property {Function} [Status] wraps what stands under the title, and may show something else there
 * @property {Function} [Notices] banners under the selection's name
 * @property {Function} [Marks] always mounted, over the scene and under the bars and panels
 * @property {Function} [Overlay] always mounted, above everything
 * @property {Function} [Underlay] always mounted, behind the scene
 */
const tools = [
    addTool,
    selectTool,
    shapesTool,
    sketchTool,
    textTool,
    chartTool,
    browserTool,
    mediaTool,
    physicsTool,
    motionTool,
    lightingTool,
    rulesTool,
    scriptTool,
    storyTool,
    cameraTool,
    shareTool,
    liveTool,
    exportTool,
    historyTool,
    moreTool,
    playTool,
];

const listed = (part) => tools.flatMap((tool) => tool[part] ?? []);
const keyed = (part) => new Map(listed(part).flatMap(Object.entries));

/** All tools' parts, gathered. */
export const toolbox = {
    buttons: listed('button'),
    addTiles: listed('addTiles'),
    viewButtons: listed('ViewButton'),
    statuses: listed('Status'),
    notices: listed('Notices'),
    marks: listed('Marks'),
    overlays: listed('Overlay'),
    underlays: listed('Underlay'),
    panels: keyed('panels'),
    modes: keyed('modes'),
    inspectors: keyed('inspectors'),
    openers: keyed('openers'),
};
