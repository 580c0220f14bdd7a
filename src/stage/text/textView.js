import equal from 'fast-deep-equal';
import {Box3, DoubleSide, FrontSide, Mesh, MeshStandardMaterial} from 'three';
import {textGeometry} from 'core/text/geometry';
import {disposeTree} from '../dispose';
import {waitForFonts} from './loadFonts';

// The mesh is built one em large and scaled, so dragging its size, depth or colour builds nothing.
const letteringOf = ({content, font, align, depth}) => ({content, font, align, size: 1, depth: depth > 0 ? 1 : 0});

export function createTextView({id, stage}) {
    const object3d = Object.assign(new Mesh(undefined, new MeshStandardMaterial({roughness: 0.7})), {visible: false});
    const box = new Box3();
    let props;
    let lettering;
    let built;

    function measure() {
        object3d.updateMatrix();
        box.copy(object3d.geometry.boundingBox ?? box).applyMatrix4(object3d.matrix);
    }

    async function build(wanted) {
        const fonts = await waitForFonts(stage.fonts, wanted, () => wanted === lettering && build(wanted));
        if (fonts && wanted === lettering) {
            object3d.geometry.dispose();
            object3d.geometry = textGeometry(fonts, wanted);
            object3d.visible = true;
            measure();
            stage.reshaped(id);
        }
    }

    function paint({color, depth, faceViewer}) {
        // A label lights itself in part, so it reads from the shaded side too.
        const selfLit = faceViewer ? 0.6 : 0;
        object3d.material.setValues({color, emissive: color, emissiveIntensity: selfLit, side: depth > 0 ? FrontSide : DoubleSide});
        object3d.material.color.multiplyScalar(1 - selfLit);
        object3d.material.needsUpdate = true;
        object3d.castShadow = !faceViewer;
    }

    return {
        object3d,
        intricate: true,
        update({textProps}) {
            if (textProps === props) {
                return;
            }
            props = textProps;
            paint(props);
            object3d.scale.set(props.size, props.size, props.depth || props.size);
            object3d.quaternion.identity();
            measure();
            if (!equal(lettering, letteringOf(props))) {
                lettering = letteringOf(props);
                built = build(lettering);
            }
        },
        tick() {
            if (props.faceViewer) {
                stage.node(id).getWorldQuaternion(object3d.quaternion).invert().multiply(stage.camera.quaternion);
                measure();
            }
            return false;
        },
        bounds: () => box,
        ready: () => built,
        dispose() {
            lettering = null;
            disposeTree(object3d);
        },
    };
}
