import {Box3} from 'three';
import {MAX_BLOCKS, indexCount, joinPieces, partOf} from 'core/sketch/mesh/pieces';
import {hitStrokes} from './hitStrokes';
import {disposeMesh, geometryOf, meshOf} from './pieceMesh';

/**
 * Draws many strokes with few meshes, under `group`. A batch has a fixed largest size, so changing one stroke costs
 * the same however many there are. Changes show after `flush`.
 */
export function createBatches(group, materials) {
    const batchesOf = new Map();
    const stale = new Set();
    let batches = [];

    function batchFor({finish, blocks}) {
        const roomy = batches.find((batch) => batch.finish === finish && batch.blocks + blocks <= MAX_BLOCKS);
        if (!roomy) {
            batches.push({finish, blocks: 0, slots: [], mesh: null});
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
        batch.mesh.raycast = ({ray}, hits) => {
            const hit = hitStrokes([batch], group.matrixWorld, ray);
            return hit && hits.push({distance: hit.distance, point: hit.point, object: batch.mesh, stroke: hit});
        };
        group.add(batch.mesh);
    }

    return {
        add(id, pieces, hull) {
            const homes = pieces.map((piece) => {
                const batch = batchFor(piece);
                batch.slots.push({id, piece, hull});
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
            stale.forEach((batch) => batch.mesh && disposeMesh(batch.mesh));
            batches = batches.filter((batch) => batch.blocks > 0);
            batches.filter((batch) => stale.has(batch)).forEach(build);
            stale.clear();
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
        /** Draws each stroke only as far as `shareOf(id)`, from 0 to 1, and none after the first unfinished one. */
        showUpTo(shareOf) {
            for (const {finish, slots, mesh} of batches) {
                let blocks = 0;
                for (let index = 0, share = 1; index < slots.length && share === 1; index++) {
                    share = shareOf(slots[index].id);
                    blocks += Math.round(share * slots[index].piece.blocks);
                }
                mesh?.geometry.setDrawRange(0, indexCount(finish, blocks));
            }
        },
        dispose: () => batches.forEach((batch) => batch.mesh && disposeMesh(batch.mesh)),
    };
}
