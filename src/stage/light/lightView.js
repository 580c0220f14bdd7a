import {DirectionalLight, Group, MathUtils, PointLight, SpotLight} from 'three';
import {LIGHT_DIRECTION, MAX_SHINING_LIGHTS, physicalIntensity} from 'core/lighting/lights';
import {byOrder} from 'core/scene';
import {disposeTree} from '../dispose';
import {createLightMarker} from './lightMarker';

const LAMPS = {point: PointLight, spot: SpotLight, directional: DirectionalLight};
const lampsByStage = new WeakMap();

function lampsOf(stage) {
    if (!lampsByStage.has(stage)) {
        const lamps = new Map();
        lampsByStage.set(stage, lamps);
        stage.beforeRender(() => {
            const shown = [...lamps.values()].filter(({id}) => stage.isShown(id)).sort(byOrder);
            shown.forEach(({lamp}, rank) => (lamp.visible = rank < MAX_SHINING_LIGHTS));
        });
    }
    return lampsByStage.get(stage);
}

export function createLightView({id, stage}) {
    const object3d = new Group();
    let type;
    let lamp;
    let marker;

    function build() {
        [...object3d.children].forEach(disposeTree);
        lamp = new LAMPS[type]();
        lamp.position.set(0, 0, 0);
        marker = createLightMarker(type);
        object3d.add(lamp, marker.object3d);
        if (lamp.target) {
            lamp.add(lamp.target).target.position.fromArray(LIGHT_DIRECTION);
        }
    }

    return {
        object3d,
        update({lightProps, order}) {
            if (lightProps.type !== type) {
                type = lightProps.type;
                build();
            }
            lamp.color.set(lightProps.color);
            Object.assign(lamp, {
                intensity: physicalIntensity(lightProps),
                distance: lightProps.range,
                angle: MathUtils.degToRad(lightProps.spread / 2),
                penumbra: 0.4,
            });
            marker.paint(lightProps);
            lampsOf(stage).set(id, {id, order, lamp});
        },
        dispose() {
            lampsOf(stage).delete(id);
            disposeTree(object3d);
        },
    };
}
