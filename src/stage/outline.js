import {Box2, Color, DoubleSide, Mesh, MeshBasicMaterial, PlaneGeometry, Scene, ShaderMaterial, Vector2, Vector4, WebGLRenderTarget} from 'three';
import {cornersOf} from './cameraRig';
import {disposeTree} from './dispose';
import {DECOR, GUIDE, SILHOUETTE} from './layers';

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

/** A line around the selected objects. It traces their silhouette, so flat, thin and buried ones get it too. */
export function createOutline() {
    const target = new WebGLRenderTarget(1, 1, {depthBuffer: false});
    const silhouettes = Object.assign(new Scene(), {overrideMaterial: new MeshBasicMaterial({side: DoubleSide}), matrixWorldAutoUpdate: false});
    const uniforms = {mask: {value: target.texture}, area: {value: new Vector4()}, reach: {value: new Vector2()}, color: {value: new Color()}};
    const object3d = new Mesh(
        new PlaneGeometry(),
        new ShaderMaterial({uniforms, vertexShader, fragmentShader, transparent: true, depthTest: false, depthWrite: false}),
    );
    Object.assign(object3d, {renderOrder: 900, frustumCulled: false, visible: false});

    return {
        object3d,
        /** Draws the mask of some scene graph `items`, which lie within `box`, for the frame that follows. */
        prepare({items, box, color, view, renderTo}) {
            object3d.visible = !box.isEmpty();
            if (!object3d.visible) {
                return;
            }
            const {camera, size} = view;
            uniforms.color.value.set(color);
            uniforms.reach.value.set(WIDTH_POINTS / size.width, WIDTH_POINTS / size.height);
            uniforms.area.value.fromArray(screenAreaOf(cornersOf(box), camera, uniforms.reach.value.clone().multiplyScalar(16)));
            target.setSize(Math.round(size.width * MASK_PIXELS_PER_POINT), Math.round(size.height * MASK_PIXELS_PER_POINT));
            items.forEach((item) => item.view.object3d.updateWorldMatrix(false, true));
            // They are listed here for one pass and keep their own parents.
            silhouettes.children = items.map((item) => item.content);
            const {mask} = camera.layers;
            [DECOR, GUIDE].forEach((layer) => camera.layers.disable(layer));
            camera.layers.enable(SILHOUETTE);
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
