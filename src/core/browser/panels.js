import {Quaternion, Vector3} from 'three';
import {setFields, tidy} from '../scene/index.js';
import {domainOf, parseAddress} from './address.js';
import {tidyName} from './names.js';
import {PAGE_SHAPES} from './schema.js';

const BAR_POINTS = 52;
const RIM_POINTS = 10;
const DEPTH = 0.02;
const NEW_SCALE = 1.6;
const ROOM_BEHIND = 0.2;

/** A Web Panel's measures at scale 1, where its longer side is a metre. `point` is the length of one of its page's points. */
export function panelSize(pageShape) {
    const page = PAGE_SHAPES[pageShape] ?? PAGE_SHAPES.wide;
    const sides = [page.width + 2 * RIM_POINTS, page.height + BAR_POINTS + RIM_POINTS];
    const point = 1 / Math.max(...sides);
    return {page, point, width: sides[0] * point, height: sides[1] * point, depth: DEPTH, bar: BAR_POINTS * point};
}

/** The fields of a Web Panel for a page, and the room that it takes. */
export function newPanel({url, title}) {
    const {width, height} = panelSize('wide');
    return {
        fields: {kind: 'webPanel', url: parseAddress(url).href, name: tidyName(title) || domainOf(url), scale: [NEW_SCALE, NEW_SCALE, NEW_SCALE]},
        placing: {size: [width * NEW_SCALE, height * NEW_SCALE, ROOM_BEHIND], facing: true},
    };
}

/** Edits that give a panel another shape and keep its lower edge where it is. */
export function reshapePanel({id, position, rotation, scale, pageShape: before}, pageShape) {
    const rise = (scale[1] * (panelSize(pageShape).height - panelSize(before).height)) / 2;
    const moved = new Vector3(0, rise, 0).applyQuaternion(new Quaternion(...rotation)).add(new Vector3(...position));
    return setFields(id, {pageShape, position: moved.toArray().map(tidy)});
}
