import {Body, Material, Vec3} from 'cannon-es';
import {createCollider} from './collision/colliders.js';
import {createFrame, setAxes, turnBy} from './collision/frames.js';
import {massPropertiesOf} from './massProperties.js';
import {innerRadiusOf} from './shapes/solidOf.js';
import {LEAST_LEEWAY, createMotion, fly, noteVelocity, setInertia} from './solver/motion.js';
import {tumble} from './solver/tumble.js';

const {sqrt} = Math;
const TYPES = {static: Body.STATIC, dynamic: Body.DYNAMIC, kinematic: Body.KINEMATIC};
const {DYNAMIC, SLEEPING} = Body;

// In metres and radians a second. Contacts can't follow a corner that swings much faster.
const TOP_SPEED = 200;
const TOP_SPIN = {ball: 2000, other: 60};
// In radians a step.
const LEAST_TUMBLE = 0.005;
const MOST_LED = 0.2;
// As a share of the step. Half would neither add to rocking nor damp it.
const LEAD = 0.75;

const axes = createFrame();
const offset = new Vec3();

function limit(vector, most) {
    const {x, y, z} = vector;
    const length = sqrt(x * x + y * y + z * z);
    if (length > most) {
        vector.scale(most / length, vector);
    }
    return length > most ? most : length;
}

/** A cannon-es body with its true centre of mass and inertia, which moves as the substep solver worked out. */
export class RigidBody extends Body {
    /**
     * @param {{shape: object, position: Vector3, rotation: Quaternion}[]} parts posed about the object's origin
     * @param {{body: string, mass: number, friction?: number, bounciness: number, gravity: boolean, zone: boolean}} physics
     */
    constructor(parts, {body, mass, friction, bounciness, gravity, zone}) {
        const isDynamic = body === 'dynamic';
        super({
            type: TYPES[body],
            mass: isDynamic ? mass : 0,
            material: friction === undefined ? null : new Material({friction, restitution: bounciness}),
            isTrigger: zone,
            linearDamping: 0,
            angularDamping: 0,
        });
        this.build = isDynamic ? massPropertiesOf(parts) : null;
        this.centre = isDynamic ? new Vec3().copy(this.build.centre) : new Vec3();
        this.hasGravity = gravity;
        this.wasPlaced = true;
        this.bedfellows = [this];
        // For each body that it touches with several shapes, how many pairs of them touch.
        this.touches = new Map();
        const motion = (this.motion = createMotion(this));
        this.colliders = parts.map(({shape, position, rotation}, index) => {
            this.addShape(shape, new Vec3().copy(position).vsub(this.centre), rotation);
            return createCollider(this, shape, this.shapeOffsets[index], this.shapeOrientations[index], isDynamic && parts.length === 1 && rotation.w === 1);
        });
        const [{shape, isCentred}] = this.colliders;
        const rounds = this.colliders.filter(({solid}) => solid && !solid.vertices);
        const inner = Math.min(...this.shapes.map(innerRadiusOf));
        this.isBall = parts.length === 1 && shape.radius > 0 && isCentred;
        this.isRound = isDynamic && rounds.length > 0 && !this.isBall;
        motion.isFixed = body === 'static';
        motion.reach = this.boundingRadius;
        motion.leeway = Math.max(LEAST_LEEWAY, inner);
        motion.ballRadius = this.isBall ? shape.radius : 0;
        motion.rollingRadius = Math.max(inner, ...rounds.map(({half, radius}) => (half ? Math.min(half.x, half.z) : radius)));
    }

    /** cannon-es would work out an inertia from the bounding box for each shape that is added. `build` has the true one. */
    updateMassProperties() {}

    /** Puts the object's origin at a pose, without passing through the space between. */
    place({position, rotation}) {
        if (this.world) {
            this.world.broadphase.hasLeavers = true;
        }
        this.quaternion.copy(rotation);
        this.quaternion.vmult(this.centre, offset).vadd(position, this.position);
        this.wasPlaced = true;
        this.wakeUp();
    }

    /** A static body that starts to move has no pairs with other still ones yet, and balls have taken it to be fixed. */
    unfix() {
        this.motion.isFixed = false;
        this.wasPlaced = true;
        this.colliders.forEach((collider) => (collider.hasNewBounds = true));
    }

    isTooFast() {
        return this.velocity.lengthSquared() > TOP_SPEED * TOP_SPEED || this.angularVelocity.lengthSquared() > TOP_SPIN.other * TOP_SPIN.other;
    }

    /** Writes the pose of the object's origin into three's types. */
    readPose({position, rotation}) {
        const {x, y, z, w} = this.quaternion;
        rotation.set(x, y, z, w);
        position.copy(this.position).sub(this.quaternion.vmult(this.centre, offset));
    }

    /** Bodies that fell asleep together wake together. */
    sleep(bedfellows = [this]) {
        super.sleep();
        this.bedfellows = bedfellows;
    }

    wakeUp() {
        this.motion.stillFor = 0;
        if (this.sleepState === SLEEPING) {
            this.bedfellows.forEach((body) => {
                Body.prototype.wakeUp.call(body);
                body.motion.stillFor = 0;
            });
        }
    }

    /** Fills `motion` for a step. Returns whether the body moves, or has been moved. */
    beginStep(dt, gravity) {
        const {motion, velocity, angularVelocity: spin, wasPlaced} = this;
        const isDynamic = this.type === DYNAMIC;
        const isMoving =
            wasPlaced || (isDynamic ? this.sleepState !== SLEEPING : !motion.isFixed && !(motion.pace === 0 && velocity.isZero() && spin.isZero()));
        motion.isMoving = isMoving;
        if (!isMoving) {
            return false;
        }
        if (wasPlaced) {
            this.wasPlaced = false;
            motion.lastTravel = Infinity;
        }
        const {position, build} = this;
        const turn = (motion.turn = limit(spin, this.isBall ? TOP_SPIN.ball : TOP_SPIN.other) * dt);
        const pull = (motion.gravity = isDynamic && this.hasGravity ? gravity.y : 0);
        motion.pace = limit(velocity, TOP_SPEED) + (turn * motion.reach) / dt;
        motion.px = position.x;
        motion.py = position.y;
        motion.pz = position.z;
        motion.wx = spin.x;
        motion.wy = spin.y;
        motion.wz = spin.z;
        const x = (motion.travelX = (motion.vx = velocity.x) * dt);
        const y = (motion.travelY = ((motion.vy = velocity.y) + (motion.touching > 0 ? 0 : (pull * dt) / 2)) * dt);
        const z = (motion.travelZ = (motion.vz = velocity.z) * dt);
        motion.travel = sqrt(x * x + y * y + z * z);
        motion.dx = motion.dy = motion.dz = motion.rx = motion.ry = motion.rz = 0;
        if (!isDynamic) {
            motion.invMass = motion.ixx = motion.ixy = motion.ixz = motion.iyy = motion.iyz = motion.izz = 0;
            noteVelocity(motion);
        } else if (!build.isEven || motion.invMass !== this.invMass) {
            setAxes(axes, this.quaternion);
            setInertia(motion, this.invMass, build.inverseInertia, axes);
            if (turn > LEAST_TUMBLE && !build.isEven) {
                tumble(motion, build.inertia, build.inverseInertia, axes, dt);
            }
        }
        if (this.isRound) {
            motion.lead = LEAD * dt * (turn < MOST_LED ? 1 : MOST_LED / turn);
        }
        return true;
    }

    integrate(dt) {
        const {motion} = this;
        if (!motion.isMoving) {
            if (motion.pace + motion.lastTravel + motion.lastTurn > 0) {
                motion.lastTravel = motion.lastTurn = motion.pace = motion.travel = motion.turn = motion.travelX = motion.travelY = motion.travelZ = 0;
            }
            return;
        }
        const {position, quaternion, velocity, angularVelocity: spin} = this;
        if (this.type !== DYNAMIC) {
            fly(motion, dt);
        } else if (this.sleepState !== SLEEPING) {
            velocity.set(motion.vx, motion.vy, motion.vz);
            spin.set(motion.wx, motion.wy, motion.wz);
        }
        const {dx, dy, dz, rx, ry, rz} = motion;
        position.set(motion.px + dx, motion.py + dy, motion.pz + dz);
        motion.lastTravel = sqrt(dx * dx + dy * dy + dz * dz);
        motion.lastTurn = turnBy(quaternion, rx, ry, rz);
        this.aabbNeedsUpdate = true;
    }
}
