import {Group, NeutralToneMapping, PCFShadowMap, Scene} from 'three';
import {SCENE} from 'core/scene';
import {createSignal} from 'core/signal';
import {createCameraRig} from './cameraRig';
import {DECOR, GUIDE, MARKER} from './layers';
import {createOutline} from './outline';
import {createQueries} from './queries';
import {createSceneGraph} from './sceneGraph';
import {createSetting} from './setting/createSetting';
import {paletteOf} from './setting/palettes';
import {createTouchRouter} from './touchRouter';

/**
 * Turns a scene into a picture. It lives outside React and outlasts any one GL context, and it draws only when asked.
 * `loader` brings in assets, and `fonts` the fonts of 3D text.
 */
export function createStage({loader, fonts, scheme = 'light'}) {
    const root = new Scene();
    const view = createCameraRig();
    const setting = createSetting(root);
    const outline = createOutline();
    const signals = {frame: createSignal(), beforeRender: createSignal(), drawn: createSignal(), palette: createSignal()};
    const look = {scheme, seeThrough: false, editing: false, selection: []};
    let surface = null;
    let stopWatching;
    let changedSinceDrawn = true;
    let matricesStale = true;

    function paint() {
        if (!stage.scene) {
            return;
        }
        const settings = stage.scene.settings();
        const palette = paletteOf(settings.backdrop, look.scheme);
        setting.paint({palette, settings, seeThrough: look.seeThrough});
        [MARKER, GUIDE].forEach((layer) => view.camera.layers[look.editing && !stage.playing ? 'enable' : 'disable'](layer));
        if (palette !== stage.palette) {
            stage.palette = palette;
            signals.palette.emit(palette);
        }
        stage.invalidate();
    }

    const stage = {
        loader,
        fonts,
        root,
        view,
        camera: view.camera,
        touch: createTouchRouter(view),
        /** For tools' own visuals. It is left out of thumbnails. */
        overlay: new Group().add(outline.object3d),
        scene: null,
        playing: false,
        /** The clock that views animate by. */
        seconds: 0,
        /** That clock when Play last began or ended. */
        playingSince: 0,
        /** The backdrop's colours, with `dark` and `accent`. */
        palette: paletteOf('studio', scheme),
        onPalette: signals.palette.on,
        /** Runs before each drawn frame, once the camera and poses are final. */
        beforeRender: signals.beforeRender.on,
        onDrawn: signals.drawn.on,
        /** Keeps frames coming, and gives the listener each one's length in seconds, until the returned function is called. */
        onFrame(listener) {
            stage.invalidate();
            return signals.frame.on(listener);
        },
        /** Asks for a frame because something in the scene moved or changed. */
        invalidate() {
            changedSinceDrawn = true;
            matricesStale = true;
            surface?.requestFrame();
        },
        /** For a view whose meshes changed outside `update`, as after a load. */
        reshaped(id) {
            Object.assign(graph.items.get(id) ?? {}, {bounds: null});
            stage.invalidate();
        },

        /** Shows a scene and follows its changes. Every object goes back to its pose in that scene. */
        show(scene) {
            const before = stage.scene;
            stopWatching?.();
            stage.scene = scene;
            paint();
            graph.replace(before, scene);
            stopWatching = scene.watch((changed) => {
                graph.sync(changed, scene);
                return changed.some(({id}) => id === SCENE) ? paint() : stage.invalidate();
            });
        },
        setPlaying(playing) {
            Object.assign(stage, {playing, playingSince: stage.seconds});
            graph.items.forEach((item) => item.view.setPlaying?.(playing));
            paint();
        },
        /** Any of `scheme`, `editing` (shows markers), `selection` (ids to outline) and `seeThrough` (for a camera feed). */
        setLook(changes) {
            Object.assign(look, changes);
            paint();
        },
        /** Goes to the scene's own viewpoint, or else to where all of it is seen, also after more of it has loaded. */
        showOpeningView() {
            const {viewpoint} = stage.scene.settings();
            const frameAll = () => view.frame(stage.corners(), {seconds: 0, nearest: 4});
            if (viewpoint) {
                view.goTo(viewpoint, {seconds: 0});
            } else {
                frameAll();
                view.steered = false;
                stage.whenReady().then(() => view.steered || frameAll());
            }
        },
        /** Resolves once every object has loaded or failed. */
        whenReady: () => Promise.all([...graph.items.values()].map((item) => item.view.ready?.()?.catch(() => {}))),

        /** Draws on `{renderer, renderTo(target, scene, camera), requestFrame()}` from now on, or on nothing. */
        setSurface(next) {
            surface = next;
            if (surface) {
                surface.renderer.toneMapping = NeutralToneMapping;
                Object.assign(surface.renderer.shadowMap, {enabled: true, type: PCFShadowMap});
                paint();
            }
        },
        surface: () => surface,
        /** Moves everything on by `seconds` and draws it. */
        draw(seconds) {
            stage.seconds += seconds;
            view.advance(seconds);
            signals.frame.emit(seconds);
            const animating = graph.tick(stage.seconds) || signals.frame.hasListeners();
            signals.beforeRender.emit();
            setting.follow(view.camera, view.target(), changedSinceDrawn || animating);
            const outlined = stage.playing ? [] : look.selection.filter(stage.isShown);
            const items = outlined.map((id) => graph.items.get(id));
            outline.prepare({items, box: stage.boundsOf(outlined), color: stage.palette.accent, view, renderTo: surface.renderTo});
            changedSinceDrawn = false;
            matricesStale = false;
            surface.renderer.render(root, view.camera);
            signals.drawn.emit();
            if (animating) {
                surface.requestFrame();
            }
        },
        /** Draws the scene alone, without tools, from another camera that looks at `focus`. */
        drawInto(target, camera, focus) {
            const {seeThrough} = look;
            stage.setLook({seeThrough: false});
            stage.overlay.visible = false;
            setting.follow(camera, focus, true);
            surface.renderTo(target, root, camera);
            stage.overlay.visible = true;
            stage.setLook({seeThrough});
        },
        dispose() {
            stopWatching?.();
            stage.touch.cancel();
            [graph, outline, setting].forEach((part) => part.dispose());
        },
    };

    const graph = createSceneGraph(stage);
    function settleMatrices() {
        if (matricesStale) {
            graph.root.updateMatrixWorld();
            matricesStale = false;
        }
    }
    root.add(graph.root, stage.overlay);
    view.camera.layers.enable(DECOR);
    view.onMove(() => surface?.requestFrame());
    return Object.assign(stage, createQueries({graph, view, settleMatrices}));
}
