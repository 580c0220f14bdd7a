import {DoubleSide, FrontSide, Mesh, MeshStandardMaterial} from 'three';
import {SURFACES, shapeGeometry, shapeKey} from 'core/geometry/shapes';
import {disposeTree} from '../dispose';
import {createGlow} from '../glow';
import {acquireTexture} from '../media/textures';
import {createSharedResources} from '../sharedResources';

const acquireGeometry = createSharedResources();

export function createShapeView({stage}) {
    const material = new MeshStandardMaterial();
    const object3d = Object.assign(new Mesh(undefined, material), {receiveShadow: true});
    let props;
    let geometry;
    let halo;
    let picture;

    function paint() {
        const {roughness, metalness, glow} = SURFACES[props.finish];
        const color = material.map ? '#FFFFFF' : props.color;
        const seeThrough = props.opacity < 1;
        material.setValues({
            color,
            roughness,
            metalness,
            emissive: color,
            emissiveIntensity: glow,
            emissiveMap: glow ? material.map : null,
            opacity: props.opacity,
        });
        material.setValues({
            transparent: seeThrough,
            depthWrite: !seeThrough,
            alphaTest: material.map ? 0.04 : 0,
            side: props.type === 'plane' ? DoubleSide : FrontSide,
        });
        material.color.multiplyScalar(1 - 0.7 * glow);
        material.needsUpdate = true;
        object3d.castShadow = !glow && props.opacity > 0.5;
        if (glow && !halo) {
            halo = createGlow(1.3);
            object3d.add(halo.object3d);
        }
        halo?.paint(props.color, glow && props.type !== 'plane' && props.type !== 'ring' ? props.opacity ** 3 : 0);
    }

    function show(texture) {
        material.map = texture;
        paint();
        stage.invalidate();
    }

    function wrap(assetId) {
        picture?.release();
        show(null);
        picture = assetId && {assetId, ...acquireTexture(stage, assetId, show)};
    }

    return {
        object3d,
        ready: () => picture?.ready,
        update({shapeProps, assetId}) {
            if (shapeProps !== props) {
                const next = acquireGeometry(shapeKey(shapeProps), () => shapeGeometry(shapeProps));
                geometry?.release();
                geometry = next;
                object3d.geometry = next.value;
                props = shapeProps;
                paint();
            }
            if ((assetId ?? undefined) !== picture?.assetId) {
                wrap(assetId);
            }
        },
        dispose() {
            geometry.release();
            picture?.release();
            material.dispose();
            if (halo) {
                disposeTree(halo.object3d);
            }
        },
    };
}
