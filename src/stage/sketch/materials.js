import {DoubleSide, MeshBasicMaterial, MeshStandardMaterial, ShaderMaterial} from 'three';
import {createSharedResources} from '../sharedResources';

// Strongest where the shell faces the eye, so it reads as a soft glow from any side. It is blended, not added,
// because added light can't be seen against a pale backdrop.
const HALO = {
    vertexShader: `
        attribute vec3 ahead;
        varying vec3 tint, facing, toEye;
        void main() {
            vec4 seen = modelViewMatrix * vec4(position, 1.0);
            vec3 along = mat3(modelViewMatrix) * (ahead - position);
            facing = normalize(normalMatrix * normal);
            along -= facing * dot(along, facing);
            along /= max(length(along), 1e-9);
            // Most of the view's slant along the line is left out, or a line that runs away from the eye would go dark.
            toEye = 0.7 * along * dot(seen.xyz, along) - seen.xyz;
            tint = color.rgb;
            gl_Position = projectionMatrix * seen;
        }`,
    fragmentShader: `
        varying vec3 tint, facing, toEye;
        void main() {
            float headOn = abs(dot(normalize(facing), normalize(toEye)));
            gl_FragColor = linearToOutputTexel(vec4(tint, 0.42 * pow(headOn, 5.0)));
        }`,
};

/** Light passes through a leaf or petal, so its shaded side keeps some of its colour. */
function letLightThrough(shader) {
    shader.fragmentShader = shader.fragmentShader.replace(
        '#include <emissivemap_fragment>',
        'totalEmissiveRadiance += 0.36 * diffuseColor.rgb; diffuseColor.rgb *= 0.66;',
    );
}

function createMaterials() {
    const byFinish = {
        lit: new MeshStandardMaterial({vertexColors: true, roughness: 0.6}),
        leaf: Object.assign(new MeshStandardMaterial({vertexColors: true, roughness: 0.8, side: DoubleSide}), {onBeforeCompile: letLightThrough}),
        flat: new MeshBasicMaterial({vertexColors: true, toneMapped: false}),
        halo: new ShaderMaterial({...HALO, vertexColors: true, transparent: true, depthWrite: false, side: DoubleSide, forceSinglePass: true}),
    };
    return {...byFinish, dispose: () => Object.values(byFinish).forEach((material) => material.dispose())};
}

const acquire = createSharedResources();

/** `{value, release}`, where the value has a material for each finish of stroke. */
export const acquireMaterials = () => acquire('strokes', createMaterials);
