import {Body, Vec3} from 'cannon-es';
import {FLOOR} from '../play/rules/targets.js';
import {ancestorsOf} from '../scene/objects.js';
import {STEP_SECONDS} from './world.js';

// Cosines of the lean at which a body has fallen over (45°), and stands again (15°).
const FALLEN = 0.707;
const STANDING = 0.966;

// What a body touches while it settles where it was put, it hasn't hit.
const SETTLING = {seconds: 0.3, metres: 0.01};

// The world ends this many metres below and around the scene.
const BRINK = {below: 30, around: 300};

const UP = new Vec3(0, 1, 0);
const leaning = new Vec3();

const uprightness = (body, {up}) => (body.isBall ? 1 : body.quaternion.vmult(up, leaning).y);

/** Turns what bodies do into Play's events: `enter`, `fall`, `lost` and, if anything `hearsHits`, `hit`. */
export function createHappenings(play, hearsHits) {
    const notes = new WeakMap();
    let bottom = -BRINK.below;
    let edge = BRINK.around;

    const idOf = (body) => notes.get(body)?.id ?? FLOOR;
    const hasMoved = (body) => notes.has(body) && body.position.distanceTo(notes.get(body).start) > SETTLING.metres;
    const isNew = (body) => notes.has(body) && play.time - notes.get(body).placedAt < SETTLING.seconds;
    // A static body has no contacts with other still ones until it first moves, and then finds all that it stood against.
    const hasJustSetOff = (body) => notes.has(body) && play.time - notes.get(body).setOffAt < 1.5 * STEP_SECONDS;
    const carries = (body, other) => ancestorsOf(play.scene, idOf(other)).includes(idOf(body));

    function onCollide({target, body: other}) {
        // Both bodies are told, and one speaks for the two.
        if (!target.isTrigger && (other.isTrigger || target.index < other.index)) {
            return;
        }
        const isSettling = (isNew(target) || isNew(other)) && !hasMoved(target) && !hasMoved(other);
        const stoodTogether = !target.isTrigger && target.mass + other.mass === 0 && (hasJustSetOff(target) || hasJustSetOff(other));
        if (isSettling || stoodTogether || carries(target, other) || carries(other, target)) {
            return;
        }
        play.emit(
            target.isTrigger ? {type: 'enter', objectId: idOf(other), otherId: idOf(target)} : {type: 'hit', objectId: idOf(target), otherId: idOf(other)},
        );
    }

    function notePlaced(body) {
        const note = notes.get(body);
        note.placedAt = play.time;
        note.isDown = uprightness(body, note) < FALLEN;
    }

    return {
        notePlaced,
        noteSetOff(body) {
            notePlaced(body);
            notes.get(body).setOffAt = play.time;
        },
        /** Starts watching a new body. `rotation` is how its author stood it. */
        watch(id, body, {x, y, z, w}) {
            const up = body.quaternion.clone().set(-x, -y, -z, w).vmult(UP);
            notes.set(body, {id, up, start: body.position.clone(), placedAt: 0, setOffAt: -Infinity, isDown: false});
            notePlaced(body);
            if (hearsHits || body.isTrigger) {
                body.addEventListener(Body.COLLIDE_EVENT_NAME, onCollide);
            }
            bottom = Math.min(bottom, body.position.y - body.boundingRadius - BRINK.below);
            edge = Math.max(edge, body.position.length() + body.boundingRadius + BRINK.around);
        },

        /** Looks at a dynamic body after it has moved. */
        check(body) {
            const note = notes.get(body);
            const upright = uprightness(body, note);
            if (!note.isDown && upright < FALLEN) {
                note.isDown = true;
                play.emit({type: 'fall', objectId: note.id});
            } else if (upright > STANDING && body.sleepState === Body.SLEEPING) {
                note.isDown = false;
            }
            if (body.position.y < bottom || body.position.lengthSquared() > edge * edge) {
                body.sleep();
                play.emit({type: 'lost', objectId: note.id});
            }
        },
    };
}
