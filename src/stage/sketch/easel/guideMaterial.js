import {Color, DoubleSide, ShaderMaterial, Vector2} from 'three';

const vertexShader = `
    varying vec2 place;
    varying float height;
    varying vec3 facing, toEye;
    void main() {
        vec4 world = modelMatrix * vec4(position, 1.0);
        vec4 seen = viewMatrix * world;
        place = uv;
        height = world.y;
        facing = normalMatrix * normal;
        toEye = -seen.xyz;
        gl_Position = projectionMatrix * seen;
    }`;

const fragmentShader = `
    uniform vec3 tint;
    uniform vec2 cells, edges;
    varying vec2 place;
    varying float height;
    varying vec3 facing, toEye;
    float lineAt(vec2 offset, vec2 width) {
        vec2 away = abs(offset) / max(width, 1e-6);
        return 1.0 - min(min(away.x, away.y), 1.0);
    }
    void main() {
        vec2 cell = place * cells;
        float grid = lineAt(fract(cell - 0.5) - 0.5, fwidth(cell));
        float edge = lineAt(min(place, 1.0 - place) + 1.0 - edges, 2.0 * fwidth(place));
        float floorCut = lineAt(vec2(height), vec2(2.0 * fwidth(height)));
        float slant = 1.0 - abs(dot(normalize(facing), normalize(toEye)));
        gl_FragColor = linearToOutputTexel(vec4(tint, max(0.06 + 0.14 * slant * slant + 0.16 * grid, 0.7 * max(edge, floorCut))));
    }`;

/**
 * A faint gridded film. It tints what lies behind it and not what stands before it, which shows where it cuts the
 * scene, and it draws a line where it meets the floor. `edges` says which of its two directions end in a border.
 */
export function createGuideMaterial() {
    const uniforms = {tint: {value: new Color()}, cells: {value: new Vector2(1, 1)}, edges: {value: new Vector2(1, 1)}};
    const behindStrokes = {polygonOffset: true, polygonOffsetFactor: 1, polygonOffsetUnits: 2};
    return new ShaderMaterial({uniforms, vertexShader, fragmentShader, transparent: true, depthWrite: false, side: DoubleSide, ...behindStrokes});
}
