import {Color, Group, InstancedMesh, Mesh, MeshBasicMaterial, MeshStandardMaterial, Vector3} from 'three';
import {buildChart, chartCharacters} from 'core/chart/meshes/buildChart';
import {pickMark} from 'core/chart/pickMark';
import {describeMark, tableOf} from 'core/chart/series';
import {disposeTree} from '../dispose';
import {waitForFonts} from '../text/loadFonts';

const MOST_INSTANCES_PICKED = 200;

function meshOf({geometry, color, unlit, glow, matrices}) {
    if (unlit) {
        return new Mesh(geometry, new MeshBasicMaterial({color, toneMapped: false}));
    }
    const material = new MeshStandardMaterial({color: new Color(color).multiplyScalar(1 - glow), emissive: color, emissiveIntensity: glow, roughness: 0.7});
    const mesh = matrices ? new InstancedMesh(geometry, material, matrices.length / 16) : new Mesh(geometry, material);
    mesh.instanceMatrix?.set(matrices);
    if (matrices && mesh.count > MOST_INSTANCES_PICKED) {
        // Casting at each of thousands is slow, and the board or plate behind them takes the tap.
        mesh.raycast = () => {};
    }
    return Object.assign(mesh, {castShadow: true, receiveShadow: true});
}

export function createChartView({id, stage}) {
    const object3d = new Group();
    let wanted = null;
    let drawn = null;
    let built;

    async function build(source) {
        const {chart, table, dark} = source;
        const fonts = await waitForFonts(stage.fonts, {content: chartCharacters(chart, table)}, () => source === wanted && build(source));
        if (fonts && source === wanted) {
            const {layout, parts} = buildChart(chart, table, {fonts, dark});
            [...object3d.children].forEach(disposeTree);
            object3d.add(...parts.map(meshOf));
            drawn = {chart, table, layout};
            stage.reshaped(id);
        }
    }

    function refresh() {
        const object = stage.scene.get(id);
        const source = object?.chartProps && {chart: object.chartProps, table: tableOf(stage.scene, object), dark: stage.palette.dark};
        if (source && Object.keys(source).some((key) => source[key] !== wanted?.[key])) {
            wanted = source;
            built = build(source);
        }
    }

    const stopFollowingPalette = stage.onPalette(refresh);

    return {
        object3d,
        update: refresh,
        ownedChanged: refresh,
        ready: () => built,
        /** The value that a ray in the world points at, within the angle `reach`: describeMark's fields, its `miss`, and `position()` in the world. */
        readAlong(ray, reach) {
            object3d.updateWorldMatrix(true, false);
            const {mark, miss} = (drawn && pickMark(drawn.layout, ray.clone().applyMatrix4(object3d.matrixWorld.clone().invert()), reach)) ?? {};
            return mark && {...describeMark(drawn.chart, drawn.table, mark), id, miss, position: () => object3d.localToWorld(new Vector3().copy(mark))};
        },
        dispose() {
            wanted = null;
            stopFollowingPalette();
            disposeTree(object3d);
        },
    };
}
