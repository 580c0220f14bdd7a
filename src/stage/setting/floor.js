import {Color, Mesh, PlaneGeometry, ShaderMaterial, UniformsLib, UniformsUtils} from 'three';

const FADED_OUT_METRES = 8;

const vertexShader = `
    #include <common>
    #include <shadowmap_pars_vertex>
    varying vec2 ground, fromMiddle;
    varying vec3 fromEye, upward;
    void main() {
        vec4 worldPosition = modelMatrix * vec4(position, 1.0);
        vec4 mvPosition = viewMatrix * worldPosition;
        vec3 transformedNormal = mat3(viewMatrix) * normal;
        ground = worldPosition.xz;
        fromMiddle = position.xz;
        fromEye = mvPosition.xyz;
        upward = transformedNormal;
        gl_Position = projectionMatrix * mvPosition;
        #include <shadowmap_vertex>
    }`;

// The output is premultiplied, so one pass can tint, shade and light whatever lies behind it, a camera feed included.
const fragmentShader = `
    #include <common>
    #include <lights_pars_begin>
    #include <shadowmap_pars_fragment>
    #include <shadowmask_pars_fragment>
    uniform vec3 floorColor, gridColor;
    uniform float paint, shade, cell;
    varying vec2 ground, fromMiddle;
    varying vec3 fromEye, upward;

    vec3 lampLight() {
        vec3 sum = vec3(0.0);
        IncidentLight lamp;
        #if NUM_POINT_LIGHTS > 0
            for (int i = 0; i < NUM_POINT_LIGHTS; i++) {
                getPointLightInfo(pointLights[i], fromEye, lamp);
                sum += lamp.color * saturate(dot(upward, lamp.direction));
            }
        #endif
        #if NUM_SPOT_LIGHTS > 0
            for (int i = 0; i < NUM_SPOT_LIGHTS; i++) {
                getSpotLightInfo(spotLights[i], fromEye, lamp);
                sum += lamp.color * saturate(dot(upward, lamp.direction));
            }
        #endif
        #if NUM_DIR_LIGHTS > 1
            // The first is the studio's own. The scene's suns tint only a real floor.
            for (int i = 1; i < NUM_DIR_LIGHTS; i++) {
                sum += (1.0 - paint) * directionalLights[i].color * saturate(dot(upward, directionalLights[i].direction));
            }
        #endif
        return sum;
    }

    void main() {
        vec2 cells = ground / cell;
        vec2 width = fwidth(cells);
        vec2 toLine = abs(fract(cells - 0.5) - 0.5) / max(width, 0.004);
        float line = (1.0 - min(min(toLine.x, toLine.y), 1.0)) * (1.0 - smoothstep(0.15, 0.6, max(width.x, width.y)));
        float away = length(fromMiddle);
        vec4 color = mix(vec4(floorColor, 1.0) * 0.6, vec4(gridColor, 1.0), 0.3 * line);
        color *= paint * (1.0 - smoothstep(0.2, 1.0, away));

        #if NUM_POINT_LIGHTS + NUM_SPOT_LIGHTS > 0
            vec3 lamps = lampLight();
            float strength = max(max3(lamps), 0.0001);
            color = mix(color, linearToOutputTexel(vec4(lamps / strength, 1.0)), 0.75 * strength / (strength + 5.0) * (1.0 - smoothstep(0.7, 1.0, away)));
        #endif
        gl_FragColor = mix(color, vec4(0.0, 0.0, 0.0, 1.0), shade * (1.0 - getShadowMask()));
    }`;

/** The ground: a fading grid that catches shadows and the scene's lamps. */
export function createFloor() {
    const uniforms = {
        ...UniformsUtils.clone(UniformsLib.lights),
        floorColor: {value: new Color()},
        gridColor: {value: new Color()},
        paint: {value: 1},
        shade: {value: 0},
        cell: {value: 0.5},
    };
    const material = new ShaderMaterial({uniforms, vertexShader, fragmentShader, lights: true, transparent: true, premultipliedAlpha: true, depthWrite: false});
    // Pushed back, so that what lies flat on it doesn't flicker.
    Object.assign(material, {polygonOffset: true, polygonOffsetFactor: 1, polygonOffsetUnits: 4});
    const object3d = Object.assign(new Mesh(new PlaneGeometry(2, 2, 4, 4).rotateX(-Math.PI / 2), material), {receiveShadow: true, renderOrder: -100});
    return {
        object3d,
        paint(palette, {painted, daylight}) {
            uniforms.floorColor.value.set(palette.floor).convertLinearToSRGB();
            uniforms.gridColor.value.set(palette.grid).convertLinearToSRGB();
            uniforms.paint.value = Number(painted);
            uniforms.shade.value = (painted ? palette.shadow : 0.4) * daylight;
        },
        follow(target, distance) {
            object3d.position.set(target.x, 0, target.z);
            object3d.scale.setScalar(Math.max(FADED_OUT_METRES, distance * 0.9));
            uniforms.cell.value = 0.5 * 10 ** Math.max(0, Math.floor(Math.log10(distance / 5)));
        },
    };
}
