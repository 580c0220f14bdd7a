import {KHRLightsPunctual} from '@gltf-transform/extensions';
import {Color, MathUtils, PlaneGeometry} from 'three';
import {SURFACES, shapeGeometry, shapeKey} from '../../geometry/shapes.js';
import {physicalIntensity} from '../../lighting/lights.js';
import {ASSET_TYPES} from '../../media/limits.js';
import {planeSize} from '../../media/sizes.js';
import {textGeometry} from '../../text/geometry.js';
import {fillChart} from './chart.js';
import {fillModel} from './model.js';
import {fillSketch} from './sketch.js';

const JPEG_START = 0xff;

const pictureOf = ({parts, sources}, assetId, name) =>
    parts.once(`picture ${assetId}`, async () => {
        const {bytes, info} = await sources.picture(assetId);
        const {mime} = ASSET_TYPES[bytes[0] === JPEG_START ? 'jpg' : 'png'];
        const {columns = 1, rows = 1} = info.animation ?? {};
        return {info, texture: parts.gltf.createTexture(name).setImage(bytes).setMimeType(mime), frame: [1 / columns, 1 / rows]};
    });

async function fillShape(context, node, {shapeProps, assetId}) {
    const {parts} = context;
    const {type, color, finish, opacity} = shapeProps;
    const {texture, frame, info} = assetId ? await pictureOf(context, assetId, node.getName()) : {};
    const surface = {...SURFACES[finish], shade: 1 - 0.7 * SURFACES[finish].glow, opacity, doubleSided: type === 'plane'};
    const paint = texture ? {name: node.getName(), texture, alphaMode: info.hasAlpha ? 'MASK' : 'OPAQUE'} : {name: `${color} ${finish}`, color};
    const material = parts.once(JSON.stringify([surface, assetId ?? color]), () => parts.material({...surface, ...paint}));
    // Shapes of one form share their vertices. The first one's primitive is only copied, and so is never written.
    const form = parts.once(`form ${shapeKey(shapeProps)} ${frame}`, () => parts.primitive(shapeGeometry(shapeProps), material, frame));
    node.setMesh(parts.mesh(node.getName(), [form.clone().setMaterial(material)]));
}

async function fillText({parts, sources}, node, {textProps}) {
    const geometry = textGeometry(await sources.fonts(textProps), textProps);
    const glow = textProps.faceViewer ? 0.6 : 0;
    if (geometry.attributes.position.count > 0) {
        const material = parts.material({name: node.getName(), color: textProps.color, glow, shade: 1 - glow, doubleSided: textProps.depth === 0});
        node.setMesh(parts.mesh(node.getName(), [parts.primitive(geometry, material)]));
    }
}

async function fillPicture(context, node, {assetId}) {
    const {parts} = context;
    const {texture, frame, info} = await pictureOf(context, assetId, node.getName());
    const material = parts.material({name: node.getName(), texture, unlit: true, doubleSided: true, alphaMode: info.hasAlpha ? 'BLEND' : 'OPAQUE'});
    node.setMesh(parts.mesh(node.getName(), [parts.primitive(new PlaneGeometry(...planeSize(info)), material, frame)]));
}

function fillLight({parts}, node, {lightProps}) {
    const {type, color, range, spread} = lightProps;
    const halfAngle = MathUtils.degToRad(spread / 2);
    const light = parts.gltf
        .createExtension(KHRLightsPunctual)
        .createLight(node.getName())
        .setType(type)
        .setColor(new Color(color).toArray())
        .setIntensity(physicalIntensity(lightProps))
        .setRange((type !== 'directional' && range) || null)
        .setInnerConeAngle(0.6 * halfAngle)
        .setOuterConeAngle(halfAngle);
    node.setExtension('KHR_lights_punctual', light);
}

const KINDS = new Map(
    Object.entries({
        shape: {needs: 'shapeProps', fill: fillShape},
        text: {needs: 'textProps', fill: fillText},
        sketch: {needs: 'id', fill: fillSketch},
        chart: {needs: 'chartProps', fill: fillChart},
        light: {needs: 'lightProps', fill: fillLight},
        model: {needs: 'assetId', fill: fillModel},
        image: {needs: 'assetId', fill: fillPicture},
        gif: {needs: 'assetId', fill: fillPicture},
        video: {needs: 'assetId', fill: fillPicture},
    }),
);

/** The function that puts what an object draws into a node: `fill(context, node, object)`. A GLB can't hold an object that has none. */
export function fillerOf(object) {
    const {needs, fill} = KINDS.get(object.kind) ?? {};
    return object[needs] ? fill : undefined;
}
