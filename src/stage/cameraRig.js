import {MathUtils, PerspectiveCamera, Spherical, Vector3} from 'three';
import {tidy} from 'core/scene';
import {createSignal} from 'core/signal';

const {clamp} = MathUtils;
const MIN_DISTANCE = 0.03;
const MAX_DISTANCE = 2000;
const POLE_GAP = 0.001;

export const STANDARD_VIEWS = {
    angled: {theta: 0.45, phi: 1.13},
    front: {theta: 0, phi: Math.PI / 2},
    side: {theta: Math.PI / 2, phi: Math.PI / 2},
    top: {theta: 0, phi: POLE_GAP},
};

export const cornersOf = ({min, max}) =>
    [0, 1, 2, 3, 4, 5, 6, 7].map((bits) => new Vector3((bits & 1 ? max : min).x, (bits & 2 ? max : min).y, (bits & 4 ? max : min).z));

/** Where a camera at these angles must look, and from how far, to see all `points`. `slopes` are the tangents of its half angles. */
export function fitPoints(points, {theta, phi}, slopes) {
    const back = new Vector3().setFromSphericalCoords(1, phi, theta);
    const right = new Vector3(Math.cos(theta), 0, -Math.sin(theta));
    const up = back.clone().cross(right);
    const most = (measure) => points.reduce((best, point) => Math.max(best, measure(point)), -Infinity);
    // Each pair of opposite frustum planes is pushed against the points, and the eye goes where they meet.
    const [across, along] = [right, up].map((axis, index) => {
        const [high, low] = [1, -1].map((sign) => most((point) => sign * point.dot(axis) + slopes[index] * point.dot(back)));
        return {middle: (high - low) / 2, eye: (high + low) / 2 / slopes[index]};
    });
    const depth = (most((point) => point.dot(back)) - most((point) => -point.dot(back))) / 2;
    const target = right.multiplyScalar(across.middle).addScaledVector(up, along.middle).addScaledVector(back, depth);
    return {target, radius: Math.max(MIN_DISTANCE, across.eye - depth, along.eye - depth), theta, phi};
}

/** Sets a camera by the place that it looks at, and its distance and angles from there. */
export function aimCamera(camera, {target, radius, theta, phi}) {
    camera.position.setFromSphericalCoords(radius, phi, theta).add(target);
    camera.lookAt(target);
    camera.near = clamp(radius / 80, 0.002, 5);
    camera.far = radius * 20 + 200;
    camera.updateProjectionMatrix();
    camera.updateMatrixWorld();
}

/** The viewer's camera, which orbits a target. Lengths on screen are in points. */
export function createCameraRig() {
    const camera = new PerspectiveCamera(45);
    const moved = createSignal();
    const uncovered = createSignal();
    const size = {width: 390, height: 844};
    const place = {target: new Vector3(0, 0.4, 0), radius: 6, ...STANDARD_VIEWS.angled};
    let clear = {x: 0, y: 0, width: 1, height: 1};
    let glide = null;
    let driver = null;

    function settle() {
        place.phi = clamp(place.phi, POLE_GAP, Math.PI - POLE_GAP);
        place.radius = clamp(place.radius, MIN_DISTANCE, MAX_DISTANCE);
        place.target.clampScalar(-5000, 5000);
        const {width, height} = size;
        camera.fov = width >= Math.min(700, height) ? 36 : 45;
        camera.setViewOffset(width, height, (0.5 - clear.x - clear.width / 2) * width, (0.5 - clear.y - clear.height / 2) * height, width, height);
        aimCamera(camera, place);
        if (driver) {
            driver(camera, place);
            camera.updateProjectionMatrix();
            camera.updateMatrixWorld();
        }
        moved.emit();
    }

    function steer(change) {
        glide = null;
        rig.steered = true;
        change();
        settle();
    }

    function travel(to, {seconds = 0.35} = {}) {
        const turn = MathUtils.euclideanModulo(to.theta - place.theta + Math.PI, 2 * Math.PI) - Math.PI;
        glide = {from: {...place, target: place.target.clone()}, to: {...to, theta: place.theta + turn}, seconds: rig.reduceMotion ? 0 : seconds, elapsed: 0};
        rig.steered = true;
        rig.advance(0);
    }

    const slope = () => Math.tan(MathUtils.degToRad(camera.fov / 2));

    const rig = {
        camera,
        size,
        /** Glides become cuts. */
        reduceMotion: false,
        /** True once anything has moved the camera. */
        steered: false,
        onMove: moved.on,
        isGliding: () => glide !== null,
        target: () => place.target.clone(),
        distance: () => place.radius,
        angles: () => ({theta: place.theta, phi: place.phi}),
        /** The length in the world, at a point, of one point on screen. */
        metresPerPoint: (at) => (2 * slope() * Math.max(camera.near, -at.clone().applyMatrix4(camera.matrixWorldInverse).z)) / size.height,

        resize(width, height) {
            Object.assign(size, {width, height});
            settle();
        },
        /** Centres the view on the part of the screen that no panel covers, given in shares of the whole. */
        setClearArea(area) {
            const before = clear;
            clear = area;
            settle();
            uncovered.emit({area, before});
        },
        clearArea: () => clear,
        /** Hears `{area, before}` each time that the clear area is set. */
        onClearArea: uncovered.on,
        /** Lets `drive(camera, place)` have the last word on the camera, as the device's pose does. Call it again to refresh, or with null. */
        setDriver(drive) {
            driver = drive;
            settle();
        },
        isDriven: () => driver !== null,

        /** A driven camera keeps the floor level with the real one, so it only goes around. */
        orbit: (dx, dy) => steer(() => Object.assign(place, {theta: place.theta - dx * 0.008, phi: place.phi - (driver ? 0 : dy * 0.008)})),
        /** A factor above 1 comes closer. */
        zoom: (factor) => steer(() => (place.radius /= factor)),
        pan: (dx, dy) =>
            steer(() => place.target.add(new Vector3(-dx, dy, 0).multiplyScalar(rig.metresPerPoint(place.target)).applyQuaternion(camera.quaternion))),

        viewpoint: () => ({
            position: new Vector3().setFromSphericalCoords(place.radius, place.phi, place.theta).add(place.target).toArray().map(tidy),
            target: place.target.toArray().map(tidy),
        }),
        /** Glides to a viewpoint in `seconds`; 0 cuts. */
        goTo({position, target}, options) {
            const {radius, theta, phi} = new Spherical().setFromVector3(new Vector3(...position).sub(new Vector3(...target)));
            travel({target: new Vector3(...target), radius: Math.max(radius, MIN_DISTANCE), theta, phi}, options);
        },
        /** Glides until `points` fill that share of the clear area, seen from `angles`, but no nearer than `nearest`. */
        frame(points, {angles = place, fill = 0.82, nearest = 0, ...options} = {}) {
            const slopes = [camera.aspect * clear.width, clear.height].map((share) => share * fill * slope());
            const fit =
                points.length > 0 ? fitPoints(points, angles, slopes) : {target: new Vector3(0, 0.4, 0), radius: 6, theta: angles.theta, phi: angles.phi};
            travel({...fit, radius: Math.max(nearest, fit.radius)}, options);
        },
        advance(seconds) {
            if (!glide) {
                return;
            }
            glide.elapsed += seconds;
            const {from, to} = glide;
            const share = glide.elapsed >= glide.seconds ? 1 : MathUtils.smoothstep(glide.elapsed, 0, glide.seconds);
            place.target.lerpVectors(from.target, to.target, share);
            place.radius = from.radius * (to.radius / from.radius) ** share;
            place.theta = MathUtils.lerp(from.theta, to.theta, share);
            place.phi = MathUtils.lerp(from.phi, to.phi, share);
            glide = share < 1 ? glide : null;
            settle();
        },
    };
    settle();
    return rig;
}
