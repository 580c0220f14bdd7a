import {countOf} from '../../numbers.js';
import {ancestorsOf} from '../../scene/index.js';
import {fillerOf} from './contents.js';

/** What a GLB of this scene can't carry, in words: `{leftOut, changed}`. */
export function glbLosses(scene) {
    const objects = scene.all('objects');
    const seen = objects.filter(({id, physics}) => !physics?.invisible && ![id, ...ancestorsOf(scene, id)].some((member) => scene.get(member).hidden));
    const counted = (count, noun) => count > 0 && countOf(count, noun);
    const panels = seen.filter(({kind}) => kind === 'webPanel');
    const glows = ({id, shapeProps}) => shapeProps?.finish === 'glow' || scene.heldIds(id).some((held) => scene.stored(held).brush === 'glow');
    return {
        leftOut: [
            counted(scene.count('steps'), 'story step'),
            counted(scene.count('rules'), 'rule'),
            counted(scene.count('scripts'), 'script'),
            objects.some(({physics}) => physics) && 'physics',
            counted(objects.length - seen.length, 'hidden object'),
            counted(panels.length, 'Web Panel'),
            counted(seen.filter((object) => !fillerOf(object)).length - panels.length, 'unknown object'),
            'the backdrop with its floor and daylight',
        ].filter(Boolean),
        changed: [
            seen.some(({kind}) => kind === 'video' || kind === 'gif') && 'Videos and GIFs become still pictures.',
            seen.some(({kind}) => kind === 'chart') && 'Charts keep their look, but not their tables.',
            seen.some(({sketchProps}) => sketchProps?.drawsItself) && 'Sketches no longer draw themselves.',
            seen.some(({textProps}) => textProps?.faceViewer) && 'Labels no longer turn to the viewer.',
            seen.some(glows) && 'Glows lose their soft edge.',
        ].filter(Boolean),
    };
}
