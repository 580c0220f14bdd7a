import {
    Box2,
    Color,
    DoubleSide,
    Group,
    Matrix4,
    Mesh,
    MeshBasicMaterial,
    PlaneGeometry,
    Scene,
    ShaderMaterial,
    Vector2,
    Vector4,
    WebGLRenderTarget,
} from 'three';
import {MOST_BRACKETED, createBrackets} from './brackets';
import {cornersOf} from './cameraRig';
import {disposeTree} from './dispose';
import {DECOR, GUIDE} from './layers';
import {localBoundsOf} from './sceneGraph';

const WIDTH_POINTS = 2.4;
const MASK_PIXELS_PER_POINT = 2;

const vertexShader = `
    uniform vec4 area;
    varying vec2 place;
    void main() {
        gl_Position = vec4(mix(area.xy, area.zw, uv), 0.0, 1.0);
        place = 0.5 + 0.5 * gl_Position.xy;
    }`;

const fragmentShader = `
    uniform sampler2D mask;
    uniform vec2 reach;
    uniform vec3 color;
    varying vec2 place;
    void main() {
        float near = 0.0;
        for (float turn = 0.0; turn < 6.2; turn += 0.7854) {
            near += texture2D(mask, place + reach * vec2(cos(turn), sin(turn))).a;
        }
        gl_FragColor = linearToOutputTexel(vec4(color, min(near, 1.0) * (1.0 - texture2D(mask, place).a)));
    }`;

function screenAreaOf(points, camera, margin) {
    const area = new Box2();
    for (const point of points) {
        if (point.applyMatrix4(camera.matrixWorldInverse).z > -camera.near) {
            return [-1, -1, 1, 1];
        }
        area.expandByPoint(point.applyMatrix4(camera.projectionMatrix));
    }
    area.expandByVector(margin);
    return [...area.min, ...area.max];
}

// A single mesh has a box that turns with it, as a label does towards the viewer.
function placedBoxOf(item) {
    const {object3d} = item.view;
    object3d.updateWorldMatrix(false, false);
    return {box: object3d.geometry?.boundingBox ?? localBoundsOf(item), matrix: object3d.matrixWorld};
}

/** A line around the selected objects. It traces their silhouette, so flat, thin and buried ones get it too. Intricate ones get brackets. */
export function createOutline() {
    const target = new WebGLRenderTarget(1, 1, {depthBuffer: false});
    const silhouettes = Object.assign(new Scene(), {overrideMaterial: new MeshBasicMaterial({side: DoubleSide}), matrixWorldAutoUpdate: false});
    const uniforms = {mask: {value: target.texture}, area: {value: new Vector4()}, reach: {value: new Vector2()}, color: {value: new Color()}};
    const line = new Mesh(
        new PlaneGeometry(),
        new ShaderMaterial({uniforms, vertexShader, fragmentShader, transparent: true, depthTest: false, depthWrite: false}),
    );
    const brackets = createBrackets(WIDTH_POINTS);
    const object3d = Object.assign(new Group(), {visible: false}).add(Object.assign(line, {renderOrder: 900, frustumCulled: false}), brackets.object3d);

    return {
        object3d,
        /** Draws the mask of some scene graph `items`, which lie within `box`, for the frame that follows. */
        prepare({items, box, color, view, renderTo}) {
            const traced = items.filter((item) => !item.view.intricate);
            const marked = items.filter((item) => item.view.intricate);
            object3d.visible = !box.isEmpty();
            line.visible = object3d.visible && traced.length > 0;
            brackets.show(marked.length > MOST_BRACKETED ? [{box, matrix: new Matrix4()}] : marked.map(placedBoxOf), color, view);
            if (!line.visible) {
                return;
            }
            const {camera, size} = view;
            uniforms.color.value.set(color);
            uniforms.reach.value.set(WIDTH_POINTS / size.width, WIDTH_POINTS / size.height);
            uniforms.area.value.fromArray(screenAreaOf(cornersOf(box), camera, uniforms.reach.value.clone().multiplyScalar(16)));
            target.setSize(Math.round(size.width * MASK_PIXELS_PER_POINT), Math.round(size.height * MASK_PIXELS_PER_POINT));
            traced.forEach((item) => item.view.object3d.updateWorldMatrix(false, true));
            // They are listed here for one pass and keep their own parents.
            silhouettes.children = traced.map((item) => item.content);
            const {mask} = camera.layers;
            [DECOR, GUIDE].forEach((layer) => camera.layers.disable(layer));
            renderTo(target, silhouettes, camera);
            camera.layers.mask = mask;
            silhouettes.children = [];
        },
        dispose() {
            target.dispose();
            silhouettes.overrideMaterial.dispose();
            disposeTree(object3d);
        },
    };
}
