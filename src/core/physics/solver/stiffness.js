import {LEAST_LEEWAY, weighDown} from './motion.js';

// More substeps make contacts stiffer. A scene with few contacts can afford more; a tower, or heavy on light, needs more.
const SUBSTEPS = {least: 4, spare: 12, most: 24};
const SPARE_PASSES = 360;
// No body acts lighter than this share of the heaviest one that presses on it.
const LIGHTEST_SHARE = 1 / 150;

/** Evens out masses too far apart to solve, and returns the widest ratio that is left. */
function evenMasses({firstMotion, contacts}) {
    let least = Infinity;
    let most = 0;
    for (let motion = firstMotion; motion !== null; motion = motion.next) {
        const {invMass} = motion;
        least = invMass < least ? invMass : least;
        most = invMass > most ? invMass : most;
    }
    const limit = least / LIGHTEST_SHARE;
    for (let motion = most > limit && contacts > 1 ? firstMotion : null; motion !== null; motion = motion.next) {
        if (motion.invMass > limit) {
            weighDown(motion, limit);
        }
    }
    return (most < limit ? most : limit) / least;
}

/** How many of its thinnest body would fit on top of each other in an island's height. */
function countLevels({firstMotion}) {
    let lowest = Infinity;
    let highest = -Infinity;
    let thinnest = Infinity;
    for (let motion = firstMotion; motion !== null; motion = motion.next) {
        const {py, leeway} = motion;
        lowest = py < lowest ? py : lowest;
        highest = py > highest ? py : highest;
        thinnest = leeway < thinnest ? leeway : thinnest;
    }
    return thinnest > LEAST_LEEWAY ? 1.5 + (highest - lowest) / (2 * thinnest) : Infinity;
}

/** The substeps that every island of several bodies gets, in a scene with this many contacts. */
export const affordableSubsteps = (contacts) => Math.min(SUBSTEPS.spare, Math.max(SUBSTEPS.least, Math.floor(SPARE_PASSES / contacts)));

/** How many substeps an island needs. Masses that no number of them could hold are evened out. */
export function planSubsteps(island, affordable) {
    if (island.bodies === 1) {
        return SUBSTEPS.least;
    }
    const forTower = Math.min(island.bodies, countLevels(island), SUBSTEPS.spare, SPARE_PASSES / island.contacts);
    const forMasses = 2 * Math.sqrt(evenMasses(island));
    return Math.floor(Math.min(SUBSTEPS.most, Math.max(affordable, forTower, forMasses)));
}
