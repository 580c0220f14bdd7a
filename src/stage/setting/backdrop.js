import {BufferGeometry, Color, Float32BufferAttribute, Mesh, PlaneGeometry, Points, PointsMaterial, ShaderMaterial, Vector3} from 'three';

const STAR_COUNT = 2400;

const vertexShader = `
    varying float down;
    void main() {
        down = 0.5 - 0.5 * position.y;
        gl_Position = vec4(position.xy, 0.0, 1.0);
    }`;

const fragmentShader = `
    uniform vec3 top, bottom;
    uniform bool seeThrough;
    uniform float dimming;
    varying float down;
    void main() {
        gl_FragColor = vec4(mix(top, bottom, min(down / 0.65, 1.0)), 1.0);
        gl_FragColor.rgb += (fract(dot(gl_FragCoord.xy, vec2(0.7549, 0.5698))) - 0.5) / 255.0;
        if (seeThrough) gl_FragColor = vec4(0.0, 0.0, 0.0, dimming);
    }`;

function createStars() {
    const scatter = (index, salt) => Math.abs(Math.sin(index * 12.9898 + salt) * 43758.5453) % 1;
    const places = Array.from({length: STAR_COUNT}, (_, index) =>
        new Vector3().setFromSphericalCoords(1, Math.acos(2 * scatter(index, 1) - 1), 2 * Math.PI * scatter(index, 2)),
    );
    const tints = places.flatMap((_, index) => [0.8, 0.88, 1].map((channel) => channel * (0.08 + 0.9 * scatter(index, 3) ** 4)));
    const geometry = new BufferGeometry().setFromPoints(places).setAttribute('color', new Float32BufferAttribute(tints, 3));
    const stars = new Points(geometry, new PointsMaterial({size: 1.6, sizeAttenuation: false, vertexColors: true, depthWrite: false, toneMapped: false}));
    return Object.assign(stars, {renderOrder: -999, frustumCulled: false});
}

/** The gradient behind everything, and the stars of space. Over a camera feed it is a veil that dims the room. */
export function createBackdrop() {
    const uniforms = {top: {value: new Color()}, bottom: {value: new Color()}, seeThrough: {value: false}, dimming: {value: 0}};
    const object3d = new Mesh(new PlaneGeometry(2, 2), new ShaderMaterial({uniforms, vertexShader, fragmentShader, depthTest: false, depthWrite: false}));
    const stars = createStars();
    Object.assign(object3d, {renderOrder: -1000, frustumCulled: false}).add(stars);
    return {
        object3d,
        paint(palette, {seeThrough, dimming}) {
            uniforms.seeThrough.value = seeThrough;
            uniforms.dimming.value = dimming;
            uniforms.top.value.set(palette.top).convertLinearToSRGB();
            uniforms.bottom.value.set(palette.bottom).convertLinearToSRGB();
            stars.visible = Boolean(palette.stars) && !seeThrough;
        },
        follow(camera) {
            stars.position.copy(camera.position);
            stars.scale.setScalar(camera.far * 0.9);
        },
    };
}
