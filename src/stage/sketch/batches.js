import {Box3} from 'three';
import {indexCount, joinPieces, partOf} from 'core/sketch/mesh/pieces';
import {createDetails} from './detail';
import {hitStrokes} from './hitStrokes';
import {geometryOf, meshOf} from './pieceMesh';

function free({mesh, details}) {
    mesh?.removeFromParent();
    details?.dispose();
}

/**
 * Draws many strokes with few meshes, under `group`. A batch has a fixed largest size, so changing one stroke costs
 * the same however many there are. Changes show after `flush`.
 */
export function createBatches(group, materials) {
    const batchesOf = new Map();
    const stale = new Set();
    let batches = [];

    function batchFor({finish, form, blocks}) {
        const roomy = batches.find((batch) => batch.finish === finish && batch.form === form && batch.blocks + blocks <= form.mostBlocks);
        if (!roomy) {
            batches.push({finish, form, blocks: 0, slots: [], mesh: null, details: null});
        }
        return roomy ?? batches[batches.length - 1];
    }

    function build(batch) {
        const joined = joinPieces(batch.slots.map((slot) => slot.piece));
        const box = new Box3();
        let first = 0;
        for (const slot of batch.slots) {
            // Each stroke now points into the batch, so its vertices are held only once.
            slot.piece = partOf(joined, first, slot.piece.blocks);
            first += slot.piece.blocks;
            box.union(slot.hull.box);
        }
        batch.mesh = meshOf(geometryOf(joined, box), batch.finish, materials);
        batch.details = createDetails(batch.mesh.geometry, [...batch.slots]);
        batch.mesh.raycast = ({ray}, hits) => {
            const hit = hitStrokes([batch], group.matrixWorld, ray);
            return hit && hits.push({distance: hit.distance, point: hit.point, object: batch.mesh, stroke: hit});
        };
        group.add(batch.mesh);
    }

    return {
        add({id, size}, pieces, hull) {
            const homes = pieces.map((piece) => {
                const batch = batchFor(piece);
                batch.slots.push({id, size, piece, hull, distant: null});
                batch.blocks += piece.blocks;
                stale.add(batch);
                return batch;
            });
            batchesOf.set(id, homes);
        },
        remove(id) {
            for (const batch of batchesOf.get(id) ?? []) {
                batch.slots = batch.slots.filter((slot) => slot.id !== id);
                batch.blocks = batch.slots.reduce((sum, slot) => sum + slot.piece.blocks, 0);
                stale.add(batch);
            }
            batchesOf.delete(id);
        },
        hit(ray, slack, throughFoliage) {
            group.updateWorldMatrix(true, false);
            return hitStrokes(throughFoliage ? batches.filter(({finish}) => finish !== 'leaf') : batches, group.matrixWorld, ray, slack);
        },
        flush() {
            stale.forEach(free);
            batches = batches.filter((batch) => batch.blocks > 0);
            batches.filter((batch) => stale.has(batch)).forEach(build);
            stale.clear();
        },
        /** Gives each batch the detail that it needs from an eye; see createDetails. A `slight` of 0 gives all of it. */
        seenFrom(eye, slight) {
            batches.forEach(({mesh, details}) => mesh && (mesh.geometry = details.seenFrom(eye, slight)));
        },

        /** Puts each batch's strokes in the order of `rankOf(id)`, as showUpTo needs. */
        sort(rankOf) {
            for (const batch of batches) {
                if (batch.slots.some((slot, index) => index > 0 && rankOf(slot.id) < rankOf(batch.slots[index - 1].id))) {
                    batch.slots.sort((a, b) => rankOf(a.id) - rankOf(b.id));
                    stale.add(batch);
                }
            }
        },
        /** Draws each stroke only as far as `shareOf(id)`, from 0 to 1, and none after the first unfinished one. It needs full detail. */
        showUpTo(shareOf) {
            for (const {form, slots, details} of batches) {
                let blocks = 0;
                for (let index = 0, share = 1; index < slots.length && share === 1; index++) {
                    share = shareOf(slots[index].id);
                    blocks += Math.round(share * slots[index].piece.blocks);
                }
                details?.full.setDrawRange(0, indexCount(form, blocks));
            }
        },
        dispose: () => batches.forEach(free),
    };
}
