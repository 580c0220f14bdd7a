import {drawingLoadOf} from 'stage/media/drawingLoad';

/** The bytes of the files that a scene uses, but for the one with the id `except`. */
export const sceneBytes = (scene, assets, except) =>
    assets.totalBytes([...new Set(scene.all('objects').map(({assetId}) => assetId))].filter((id) => id && id !== except));

/** What gaugeScene takes. */
export const loadOf = ({scene, stage}, bytes) => ({objects: scene.count('objects'), bytes, ...drawingLoadOf(stage)});
