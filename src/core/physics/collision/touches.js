/** Counts a change in how many pairs of two bodies' shapes touch, and gives the new number. */
function countBetween(one, other, change) {
    const count = (one.touches.get(other) ?? 0) + change;
    if (count > 0) {
        one.touches.set(other, count);
        other.touches.set(one, count);
    } else {
        one.touches.delete(other);
        other.touches.delete(one);
    }
    return count;
}

/** Notes whether a pair of colliders touches. Returns true if their bodies didn't touch anywhere before. */
export function noteTouch(pair, isTouching) {
    if (pair.isTouching === isTouching) {
        return false;
    }
    const {first, second} = pair;
    const change = isTouching ? 1 : -1;
    pair.isTouching = isTouching;
    if (!first.isZone && !second.isZone) {
        first.touching += change;
        second.touching += change;
    }
    const isOnlyPair = first.body.colliders.length + second.body.colliders.length === 2;
    return (isOnlyPair || countBetween(first.body, second.body, change) === 1) && isTouching;
}
