import {Color, Mesh, PlaneGeometry, ShaderMaterial} from 'three';
import {DECOR, putOnLayer} from './layers';

const vertexShader = `
    varying vec2 place;
    void main() {
        // The narrowest side sets the size, so a long or flat thing doesn't sit in a ball of light.
        float size = min(length(modelMatrix[0].xyz), min(length(modelMatrix[1].xyz), length(modelMatrix[2].xyz)));
        place = position.xy;
        gl_Position = projectionMatrix * (modelViewMatrix[3] + vec4(position.xy * size, 0.0, 0.0));
    }`;

const fragmentShader = `
    uniform vec3 color;
    uniform float strength;
    varying vec2 place;
    void main() {
        gl_FragColor = linearToOutputTexel(vec4(color, min(1.0, strength * pow(max(0.0, 1.0 - length(place)), 2.4))));
    }`;

/** A soft halo that faces the viewer and fades out at `radius`. */
export function createGlow(radius) {
    const uniforms = {color: {value: new Color()}, strength: {value: 1}};
    const object3d = new Mesh(new PlaneGeometry(2, 2), new ShaderMaterial({uniforms, vertexShader, fragmentShader, transparent: true, depthWrite: false}));
    putOnLayer(object3d, DECOR).scale.setScalar(radius);
    return {
        object3d,
        paint(color, strength) {
            uniforms.color.value.set(color);
            uniforms.strength.value = 1.7 * strength;
        },
    };
}
