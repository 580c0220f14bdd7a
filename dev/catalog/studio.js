import {fromByteArray, toByteArray} from 'base64-js';
import {ALL_FORMATS, BufferSource, BufferTarget, CanvasSink, CanvasSource, Input, Mp4OutputFormat, Output} from 'mediabunny';
import * as THREE from 'three';
import {GLTFLoader} from 'three/addons/loaders/GLTFLoader.js';
import {join} from '../../server/catalog/starter/stickers/svg.js';
import {aimCamera, fitPoints} from '../../src/stage/cameraRig.js';
import {FILM, FILMS} from './films.js';

// This page runs in Chromium, for render.js. Files come and go as base64.

const SIDE = 640;
const FOV = 24;
const ANGLES = {theta: 0.55, phi: 1.2};

const renderer = new THREE.WebGLRenderer({alpha: true});
renderer.setSize(SIDE, SIDE);
renderer.toneMapping = THREE.NeutralToneMapping;
renderer.shadowMap.enabled = true;

const sun = Object.assign(new THREE.DirectionalLight('#FFF1DC', 2.2), {castShadow: true});
sun.position.set(-0.6, 4, 2.2);
Object.assign(sun.shadow, {radius: 5, normalBias: 0.02});
Object.assign(sun.shadow.camera, {left: -1, right: 1, top: 1, bottom: -1, far: 8});
const floor = new THREE.Mesh(new THREE.PlaneGeometry(4, 4).rotateX(-Math.PI / 2), new THREE.ShadowMaterial({opacity: 0.14}));
floor.receiveShadow = true;
const scene = new THREE.Scene().add(sun, floor, new THREE.HemisphereLight('#EAF4FF', '#CDBBA5', 2));

const pngOf = (canvas) => canvas.toDataURL().split(',')[1];

function standOnFloor(object) {
    const box = new THREE.Box3().setFromObject(object, true);
    const scale = 1 / Math.max(...box.getSize(new THREE.Vector3()));
    object.scale.setScalar(scale);
    object.position.copy(box.getCenter(new THREE.Vector3()).setY(box.min.y).multiplyScalar(-scale));
    object.updateMatrixWorld();
}

async function model(file) {
    const {scene: object} = await new GLTFLoader().parseAsync(toByteArray(file).buffer, '');
    standOnFloor(object);
    const points = object.getObjectsByProperty('isMesh', true).flatMap((mesh) => {
        Object.assign(mesh, {castShadow: true, receiveShadow: true});
        return Array.from({length: mesh.geometry.attributes.position.count}, (_, index) =>
            mesh.getVertexPosition(index, new THREE.Vector3()).applyMatrix4(mesh.matrixWorld),
        );
    });
    const camera = new THREE.PerspectiveCamera(FOV);
    const slope = 0.8 * Math.tan(THREE.MathUtils.degToRad(FOV / 2));
    aimCamera(camera, fitPoints(points, ANGLES, [slope, slope]));
    renderer.render(scene.add(object), camera);
    scene.remove(object);
    return pngOf(renderer.domElement);
}

async function video(file) {
    const track = await new Input({formats: ALL_FORMATS, source: new BufferSource(toByteArray(file))}).getPrimaryVideoTrack();
    return pngOf((await new CanvasSink(track).getCanvas((await track.computeDuration()) / 20)).canvas);
}

async function film(title) {
    const {width, height, seconds, framesPerSecond} = FILM;
    const canvas = new OffscreenCanvas(width, height);
    const source = new CanvasSource(canvas, {codec: 'avc', bitrate: 450000, keyFrameInterval: seconds});
    const output = new Output({format: new Mp4OutputFormat({fastStart: 'in-memory'}), target: new BufferTarget()});
    output.addVideoTrack(source, {frameRate: framesPerSecond});
    await output.start();
    const frames = seconds * framesPerSecond;
    for (let frame = 0; frame < frames; frame++) {
        const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${join(FILMS[title](frame / frames))}</svg>`;
        const image = Object.assign(new Image(), {src: `data:image/svg+xml,${encodeURIComponent(svg)}`});
        await image.decode();
        canvas.getContext('2d').drawImage(image, 0, 0);
        await source.add(frame / framesPerSecond, 1 / framesPerSecond);
    }
    await output.finalize();
    return fromByteArray(new Uint8Array(output.target.buffer));
}

window.studio = {model, video, film};
