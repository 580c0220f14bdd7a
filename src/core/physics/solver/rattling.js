// In metres, and the share of its spin that a body keeps in a step in which it dips that deep.
const DIP = 0.002;
const SPIN_KEPT = 0.9;

/** A lone round body that turns too fast for its contacts dips into the ground. Being lifted out would keep it turning for ever. */
export function calmRattling({firstMotion: motion, firstManifold, bodies}) {
    let manifold = bodies === 1 && motion.body.isRound ? firstManifold : null;
    while (manifold !== null && manifold.gap >= -DIP) {
        manifold = manifold.next;
    }
    if (manifold !== null) {
        motion.wx *= SPIN_KEPT;
        motion.wy *= SPIN_KEPT;
        motion.wz *= SPIN_KEPT;
    }
}
