import {MathUtils, Vector3} from 'three';

const ABOVE_OBJECT = 10;
const GAP = 3;

function pointAbove(stage, objectIds) {
    const box = stage.boundsOf(objectIds.filter(stage.isShown));
    return box.isEmpty() ? {behind: true} : stage.project(box.getCenter(new Vector3()).setY(box.max.y));
}

const overlap = (a, b) => Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.top - b.top) < a.height + GAP;

/**
 * Where tags (`{id, objectIds, width, height}`) go on screen, as `{x, top, point}` by id: above their objects' `point`, and clear of each other,
 * the bars and the panels. One whose objects are out of sight, or that finds no room, is left out.
 */
export function placeTags(stage, tags) {
    const {size} = stage.view;
    const area = stage.view.clearArea();
    const [left, right] = [area.x, area.x + area.width].map((share) => share * size.width);
    const [top, bottom] = [area.y, area.y + area.height].map((share) => share * size.height);
    const placed = [];

    for (const tag of stage.playing ? [] : tags) {
        const {x, y, behind} = pointAbove(stage, tag.objectIds);
        if (!behind && x > left && x < right && y > top && y < bottom) {
            const across = {
                ...tag,
                point: {x: Math.round(x), y: Math.round(y)},
                x: Math.round(MathUtils.clamp(x, left + tag.width / 2 + GAP, right - tag.width / 2 - GAP)),
            };
            const best = Math.round(Math.max(top + GAP, y - ABOVE_OBJECT - tag.height));
            const higher = placed.map((other) => other.top - tag.height - GAP).filter((each) => each < best && each > top);
            const tries = [best, ...higher.sort((a, b) => b - a)].map((each) => ({...across, top: each}));
            placed.push(...tries.filter((spot) => !placed.some((other) => overlap(spot, other))).slice(0, 1));
        }
    }
    return Object.fromEntries(placed.map((spot) => [spot.id, {x: spot.x, top: spot.top, point: spot.point}]));
}
