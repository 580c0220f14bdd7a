import {BufferAttribute, BufferGeometry, LOD, Vector3} from 'three';
import {distantIndexOf} from 'core/sketch/mesh/distant';
import {indexCount} from 'core/sketch/mesh/pieces';
import {runSoon} from './slices';

// A stroke that is narrower than this share of the picture's height, 3.5 points on a phone, is drawn with few triangles.
const SLIGHT = 1 / 240;

const eye = new Vector3();

/** A group that, whichever camera is about to draw it, first calls `onSeen(eye, slight)` in its own space. See `seenFrom`. */
export class DetailGroup extends LOD {
    constructor(onSeen) {
        super();
        this.onSeen = onSeen;
    }

    update(camera) {
        const [a, b, c, , d, e, f, , g, h, i] = this.matrixWorld.elements;
        const scales = [Math.hypot(a, b, c), Math.hypot(d, e, f), Math.hypot(g, h, i)];
        const evenness = Math.min(...scales) / Math.max(...scales);
        this.onSeen(this.worldToLocal(eye.setFromMatrixPosition(camera.matrixWorld)), (2 * SLIGHT * evenness) / camera.projectionMatrix.elements[5]);
    }
}

function mixedIndex(slots, whole, widest) {
    const parts = slots.map((slot) => slot.size <= widest && slot.distant);
    const index = new Uint16Array(slots.reduce((sum, {piece}, at) => sum + (parts[at] ? parts[at].length : indexCount(piece.form, piece.blocks)), 0));
    let written = 0;
    let block = 0;
    slots.forEach(({piece: {form, blocks}}, slot) => {
        const start = block * form.pattern.length;
        const part = parts[slot] || whole.subarray(start, start + indexCount(form, blocks));
        if (parts[slot]) {
            for (let at = 0, to = written, first = block * form.vertices, count = part.length; at < count; at++, to++) {
                index[to] = part[at] + first;
            }
        } else {
            index.set(part, written);
        }
        written += part.length;
        block += blocks;
    });
    return index;
}

/** A batch's geometry for each distance. They all share the vertices of the `full` one, so going nearer uploads only an index. */
export function createDetails(full, slots) {
    const {attributes, boundingBox, boundingSphere} = full;
    const sizes = [...new Set(slots.map(({size}) => size))].sort((a, b) => b - a);
    const byWidest = new Map([[0, full]]);
    let wanted = 0;

    function makeWanted(hasTime) {
        for (const slot of byWidest.has(wanted) ? [] : slots.filter(({size, distant}) => size <= wanted && !distant)) {
            slot.distant = distantIndexOf(slot.piece, slot.size);
            if (!hasTime()) {
                return runSoon(makeWanted);
            }
        }
        if (!byWidest.has(wanted)) {
            const index = new BufferAttribute(mixedIndex(slots, full.index.array, wanted), 1);
            byWidest.set(wanted, Object.assign(new BufferGeometry(), {attributes: {...attributes}, boundingBox, boundingSphere}).setIndex(index));
        }
    }

    return {
        full,

        /** `slight` is the width, for each metre from the eye, under which a stroke's shape can't be seen. A finer geometry stands in for one that isn't made yet. */
        seenFrom(from, slight) {
            // Widths go in steps, or a zoom would make a geometry for each size of stroke.
            const limit = 2 ** (Math.floor(2 * Math.log2(slight * boundingBox.distanceToPoint(from))) / 2);
            wanted = sizes.find((size) => size <= limit) ?? 0;
            if (!byWidest.has(wanted)) {
                runSoon(makeWanted);
            }
            return byWidest.get(wanted) ?? byWidest.get(sizes.find((size) => size < wanted && byWidest.has(size)) ?? 0);
        },

        dispose() {
            wanted = 0;
            byWidest.forEach((geometry) => geometry.dispose());
        },
    };
}
