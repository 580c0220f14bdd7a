import {Body, Material, Quaternion, Vec3} from 'cannon-es';
import {CONTACT_MARGIN, createCollider} from './collision/colliders.js';
import {createFrame, setAxes} from './collision/frames.js';
import {innerRadiusOf, massPropertiesOf} from './massProperties.js';
import {createMotion, fly, setInertia} from './solver/motion.js';

const {sqrt} = Math;
const TYPES = {static: Body.STATIC, dynamic: Body.DYNAMIC, kinematic: Body.KINEMATIC};
const WEIGHTLESS = {centre: {x: 0, y: 0, z: 0}, inverseInertia: new Array(9).fill(0)};

// In metres and radians a second. Contacts can't follow a corner that swings much faster.
const TOP_SPEED = 200;
const TOP_SPIN = {ball: 2000, other: 60};

const axes = createFrame();
const turn = new Quaternion();
const offset = new Vec3();

function limit(vector, most) {
    const length = vector.length();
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
        const {centre, inverseInertia} = isDynamic ? massPropertiesOf(parts) : WEIGHTLESS;
        this.centre = new Vec3().copy(centre);
        this.unitInverseInertia = inverseInertia;
        this.hasGravity = gravity;
        this.canMove = body !== 'static';
        this.wasPlaced = true;
        this.bedfellows = [this];
        this.touches = new Map();
        this.motion = createMotion(this);
        this.motion.leeway = Math.max(2 * CONTACT_MARGIN, Math.min(...parts.map(({shape}) => innerRadiusOf(shape))));
        this.colliders = parts.map(({shape, position, rotation}, index) => {
            this.addShape(shape, new Vec3().copy(position).vsub(this.centre), rotation);
            return createCollider(this, shape, this.shapeOffsets[index], this.shapeOrientations[index]);
        });
        this.isBall = parts.length === 1 && this.colliders[0].radius > 0;
    }

    /** Puts the object's origin at a pose, without passing through the space between. */
    place({position, rotation}) {
        this.world?.broadphase.wakeAround(this);
        this.quaternion.copy(rotation);
        this.quaternion.vmult(this.centre, offset).vadd(position, this.position);
        this.wasPlaced = true;
        this.wakeUp();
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
        const sleepers = this.sleepState === Body.SLEEPING ? this.bedfellows : [this];
        sleepers.forEach((body) => {
            Body.prototype.wakeUp.call(body);
            body.motion.stillFor = 0;
        });
    }

    /** Notes whether a pair of colliders touches. Returns true if their bodies didn't touch anywhere before. */
    noteTouch(pair, isTouching) {
        if (pair.isTouching === isTouching) {
            return false;
        }
        const other = pair.b.body;
        const count = (this.touches.get(other) ?? 0) + (isTouching ? 1 : -1);
        pair.isTouching = isTouching;
        if (count > 0) {
            this.touches.set(other, count);
            other.touches.set(this, count);
        } else {
            this.touches.delete(other);
            other.touches.delete(this);
        }
        return isTouching && count === 1;
    }

    /** Fills `motion` for a step. Returns whether the body moves, or has been moved. */
    beginStep(dt, gravity) {
        const {motion, position, velocity, angularVelocity: spin, wasPlaced} = this;
        const isDynamic = this.type === Body.DYNAMIC;
        const hasMoved = wasPlaced || (!isDynamic && motion.travel + motion.turn > 0);
        motion.isMoving = hasMoved || (isDynamic ? this.sleepState !== Body.SLEEPING : this.canMove && !(velocity.isZero() && spin.isZero()));
        if (!motion.isMoving) {
            return false;
        }
        this.wasPlaced = false;
        motion.overlaps = 0;
        limit(velocity, TOP_SPEED);
        motion.turn = limit(spin, this.isBall ? TOP_SPIN.ball : TOP_SPIN.other) * dt;
        motion.lastTravel = wasPlaced ? Infinity : motion.lastTravel;
        motion.gravity = isDynamic && this.hasGravity ? gravity.y : 0;
        motion.x = position.x;
        motion.y = position.y;
        motion.z = position.z;
        motion.vx = motion.vx0 = velocity.x;
        motion.vy = motion.vy0 = velocity.y;
        motion.vz = motion.vz0 = velocity.z;
        motion.wx = motion.wx0 = spin.x;
        motion.wy = motion.wy0 = spin.y;
        motion.wz = motion.wz0 = spin.z;
        const x = (motion.travelX = velocity.x * dt);
        const y = (motion.travelY = (velocity.y + (this.touches.size > 0 ? 0 : (motion.gravity * dt) / 2)) * dt);
        const z = (motion.travelZ = velocity.z * dt);
        motion.travel = sqrt(x * x + y * y + z * z);
        motion.dx = motion.dy = motion.dz = motion.rx = motion.ry = motion.rz = 0;
        const invMass = isDynamic ? this.invMass : 0;
        if (!this.isBall || motion.invMass !== invMass) {
            setAxes(axes, this.quaternion);
            setInertia(motion, invMass, this.unitInverseInertia, axes);
        }
        return true;
    }

    integrate(dt) {
        const {motion, position, quaternion} = this;
        if (!motion.isMoving) {
            motion.lastTravel = motion.lastTurn = motion.travel = motion.turn = motion.travelX = motion.travelY = motion.travelZ = 0;
            return;
        }
        if (this.type !== Body.DYNAMIC) {
            fly(motion, dt);
        }
        const {dx, dy, dz, rx, ry, rz} = motion;
        const angle = sqrt(rx * rx + ry * ry + rz * rz);
        if (this.sleepState !== Body.SLEEPING) {
            this.velocity.set(motion.vx, motion.vy, motion.vz);
            this.angularVelocity.set(motion.wx, motion.wy, motion.wz);
        }
        position.set(position.x + dx, position.y + dy, position.z + dz);
        // A series for tan(angle / 2) / angle: sines differ from one JavaScript engine to the next.
        const scale = 0.5 + (angle * angle) / 24 + (angle * angle * angle * angle) / 240;
        turn.set(rx * scale, ry * scale, rz * scale, 1)
            .mult(quaternion, quaternion)
            .normalize();
        motion.lastTravel = sqrt(dx * dx + dy * dy + dz * dz);
        motion.lastTurn = angle;
        this.aabbNeedsUpdate = true;
    }
}
