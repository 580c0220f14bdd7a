import {Box3, DoubleSide, FrontSide, Mesh, MeshStandardMaterial} from 'three';
import {textGeometry} from 'core/text/geometry';
import {disposeTree} from '../dispose';
import {loadFonts} from './loadFonts';

const RETRY_MS = 3000;

export function createTextView({id, stage}) {
    const object3d = Object.assign(new Mesh(undefined, new MeshStandardMaterial({roughness: 0.7})), {visible: false});
    let props;
    let built;

    async function build(wanted) {
        const fonts = await loadFonts(stage.fonts, wanted).catch(() => null);
        if (wanted !== props) {
            return;
        }
        if (!fonts) {
            // In a browser the font comes over the network.
            setTimeout(() => build(wanted), RETRY_MS);
            return;
        }
        object3d.geometry.dispose();
        object3d.geometry = textGeometry(fonts, wanted);
        object3d.geometry.computeBoundingBox();
        object3d.visible = true;
        stage.reshaped(id);
    }

    return {
        object3d,
        update({textProps}) {
            if (textProps === props) {
                return;
            }
            props = textProps;
            // A label lights itself in part, so it reads from the shaded side too.
            const selfLit = props.faceViewer ? 0.6 : 0;
            object3d.material.setValues({
                color: props.color,
                emissive: props.color,
                emissiveIntensity: selfLit,
                side: props.depth > 0 ? FrontSide : DoubleSide,
            });
            object3d.material.color.multiplyScalar(1 - selfLit);
            object3d.material.needsUpdate = true;
            object3d.castShadow = !props.faceViewer;
            object3d.quaternion.identity();
            built = build(props);
        },
        tick() {
            if (props.faceViewer) {
                stage.node(id).getWorldQuaternion(object3d.quaternion).invert().multiply(stage.camera.quaternion);
            }
            return false;
        },
        bounds() {
            object3d.updateMatrix();
            return object3d.geometry.boundingBox?.clone().applyMatrix4(object3d.matrix) ?? new Box3();
        },
        ready: () => built,
        dispose() {
            props = null;
            disposeTree(object3d);
        },
    };
}
