import {toByteArray} from 'base64-js';
import {WebGLRenderer} from 'three';
import {createScene} from 'core/scene';
import {createStage} from 'stage/createStage';
import {createSurface} from 'stage/surface';
import {browserFonts} from '../../web/adapters/fonts';
import {textureFromBytes} from '../../web/adapters/textures';

const renderer = new WebGLRenderer({alpha: true, antialias: true});
let stage;

const loaderOf = (assets) => ({
    async picture(id) {
        const texture = await textureFromBytes(toByteArray(assets[id]));
        return {texture, width: texture.image.width, height: texture.image.height};
    },
    model: async (id) => ({bytes: toByteArray(assets[id]), textureFrom: textureFromBytes}),
    onChange: () => () => {},
});

window.studio = {
    async show({entries, assets, scheme}) {
        stage?.dispose();
        stage = createStage({loader: loaderOf(assets), fonts: browserFonts, scheme});
        stage.setSurface(createSurface(renderer, () => {}));
        stage.show(createScene(entries));
        await stage.whenReady();
        // The stage stands a model on its base. Here it keeps its own origin, so an exported scene lies where the original did.
        const models = stage.scene.all('objects').filter(({kind}) => kind === 'model');
        models.forEach(({id}) => stage.viewOf(id).content().object3d.position.set(0, 0, 0));
    },
    shoot({viewpoint, width, height, fov, seeThrough = false, oversampling}) {
        renderer.setSize(width * oversampling, height * oversampling);
        stage.setLook({seeThrough});
        stage.view.resize(width, height);
        stage.view.setDriver((camera) => Object.assign(camera, {fov}));
        stage.view.goTo(viewpoint, {seconds: 0});
        stage.draw(0);
        return renderer.domElement.toDataURL().split(',')[1];
    },
};
