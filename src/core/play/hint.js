import {nameOf} from '../scene/objects.js';
import {touchableBody} from './handSystem.js';

/** What to tell a player at the start: the author's own words, or else how to move what can be moved. */
export function hintOf(scene) {
    const touchable = scene.all('objects').filter((object) => !object.hidden && touchableBody(scene, object.id)?.id === object.id);
    if (scene.settings().hint || touchable.length === 0) {
        return scene.settings().hint;
    }
    const name = touchable.length === 1 ? nameOf(touchable[0]) : 'an object';
    return touchable[0].physics.touch === 'flick' ? `Flick ${name} to send it off` : `Drag ${name} to carry or throw it`;
}
