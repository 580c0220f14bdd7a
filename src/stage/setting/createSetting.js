import {DirectionalLight, Group, HemisphereLight, Vector3} from 'three';
import {feedDimming} from 'core/camera/lens';
import {disposeTree} from '../dispose';
import {createBackdrop} from './backdrop';
import {createFloor} from './floor';
import {REFLECTION_RANGE, createReflections} from './reflections';

const TOWARDS_KEY = new Vector3(-3, 8, 6).normalize();
const KEY_INTENSITY = 2.2;
const REFLECTED_SHARE = 0.75;

/** What surrounds a scene's objects: backdrop, floor, studio lights and reflections. */
export function createSetting(root) {
    const backdrop = createBackdrop();
    const floor = createFloor();
    const reflections = createReflections();
    const fill = new HemisphereLight('#EAF4FF');
    const key = Object.assign(new DirectionalLight(), {castShadow: true});
    key.shadow.mapSize.set(2048, 2048);
    Object.assign(key.shadow, {radius: 5, autoUpdate: false});
    const group = new Group().add(backdrop.object3d, floor.object3d, fill, key, key.target);
    root.add(group);
    root.environment = reflections;

    return {
        /** With `seeThrough` only darkness, shadows and lamplight are drawn, to lie over a camera feed. */
        paint({palette, settings, seeThrough}) {
            const daylight = Math.min(1, settings.ambient);
            const light = palette.fill * settings.ambient;
            backdrop.paint(palette, {seeThrough, dimming: feedDimming(settings.ambient)});
            floor.paint(palette, {painted: !seeThrough, daylight});
            floor.object3d.visible = settings.floor || seeThrough;
            key.color.set(palette.key);
            key.intensity = KEY_INTENSITY * daylight;
            fill.groundColor.set(palette.ground);
            fill.intensity = light * (1 - REFLECTED_SHARE);
            root.environmentIntensity = (light * REFLECTED_SHARE * REFLECTION_RANGE) / Math.PI;
        },
        /** Centres floor and shadows on what a camera looks at. They move in steps, so orbiting reuses the shadow map. */
        follow(camera, target, sceneChanged) {
            const distance = camera.position.distanceTo(target);
            const reach = 2 ** (Math.ceil(2 * Math.log2(Math.max(1, distance * 0.8))) / 2);
            const middle = target
                .clone()
                .multiplyScalar(4 / reach)
                .round()
                .multiplyScalar(reach / 4);
            backdrop.follow(camera);
            floor.follow(target, distance);
            if (sceneChanged || reach !== key.shadow.camera.top || !middle.equals(key.target.position)) {
                key.target.position.copy(middle);
                key.position.copy(middle).addScaledVector(TOWARDS_KEY, 3 * reach);
                Object.assign(key.shadow.camera, {left: -reach, right: reach, top: reach, bottom: -reach, near: 0, far: 7 * reach}).updateProjectionMatrix();
                Object.assign(key.shadow, {normalBias: reach * 0.006, needsUpdate: true});
            }
        },
        dispose() {
            reflections.dispose();
            disposeTree(group);
        },
    };
}
