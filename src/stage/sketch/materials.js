import {DoubleSide, MeshBasicMaterial, MeshStandardMaterial, ShaderMaterial} from 'three';
import {createSharedResources} from '../sharedResources';

// Strongest where the shell faces the eye, so it reads as a soft glow from any side. It is blended, not added,
// because added light can't be seen against a pale backdrop.
const HALO = {
    vertexShader: `
        varying vec3 vTint;
        varying vec3 vFacing;
        varying vec3 vToEye;
        void main() {
            vec4 seen = modelViewMatrix * vec4(position, 1.0);
            vTint = color.rgb;
            vFacing = normalize(normalMatrix * normal);
            vToEye = -seen.xyz;
            gl_Position = projectionMatrix * seen;
        }`,
    fragmentShader: `
        varying vec3 vTint;
        varying vec3 vFacing;
        varying vec3 vToEye;
        void main() {
            float headOn = max(0.0, dot(normalize(vFacing), normalize(vToEye)));
            gl_FragColor = vec4(vTint, 0.6 * pow(headOn, 6.0));
            #include <colorspace_fragment>
        }`,
};

/** Light passes through a leaf or petal, so its shaded side keeps some of its colour. */
function letLightThrough(shader) {
    shader.fragmentShader = shader.fragmentShader.replace(
        '#include <emissivemap_fragment>',
        'totalEmissiveRadiance += 0.2 * diffuseColor.rgb; diffuseColor.rgb *= 0.82;',
    );
}

function createMaterials() {
    const byFinish = {
        lit: new MeshStandardMaterial({vertexColors: true, roughness: 0.6}),
        leaf: Object.assign(new MeshStandardMaterial({vertexColors: true, roughness: 0.8, side: DoubleSide}), {onBeforeCompile: letLightThrough}),
        flat: new MeshBasicMaterial({vertexColors: true, toneMapped: false}),
        halo: new ShaderMaterial({...HALO, vertexColors: true, transparent: true, depthWrite: false}),
    };
    return {...byFinish, dispose: () => Object.values(byFinish).forEach((material) => material.dispose())};
}

const acquire = createSharedResources();

/** `{value, release}`, where the value has a material for each finish of stroke. */
export const acquireMaterials = () => acquire('strokes', createMaterials);
