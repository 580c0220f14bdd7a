import {MathUtils} from 'three';
import {byOrder} from 'core/scene';

/**
 * Readies batches to draw themselves stroke by stroke, and returns the function that shows a share of the whole.
 * @param {{id: string, order: string, extent: number}[]} strokes a larger one takes longer, though not in proportion
 */
export function prepareReplay(batches, strokes) {
    const turns = new Map();
    let total = 0;
    for (const {id, extent} of strokes.sort(byOrder)) {
        const length = Math.sqrt(extent + 0.001);
        turns.set(id, {start: total, length});
        total += length;
    }
    batches.sort((id) => turns.get(id).start);
    batches.flush();
    return (share) => batches.showUpTo((id) => MathUtils.clamp((share * total - turns.get(id).start) / turns.get(id).length, 0, 1));
}
