import {setField} from '../../scene/edits.js';
import {TARGETS, presentObjects} from '../rules/targets.js';

const COLOR_FIELDS = new Map(Object.entries({shape: 'shapeProps', text: 'textProps', light: 'lightProps'}));

export const hasColor = (object) => object.kind === 'sketch' || Boolean(object[COLOR_FIELDS.get(object.kind)]);

/** An action that makes `editsFor(object, action, scene)` in Play's copy of the scene, for each of its objects. */
const editing = (editsFor) => (play, action) => {
    const edits = presentObjects(play, action).flatMap((id) => editsFor(play.scene.get(id), action, play.scene));
    play.scene.apply(edits, {source: 'play'});
};

function recolor(object, {color}, scene) {
    if (object.kind === 'sketch') {
        return scene.ownedBy(object.id, 'strokes').map((stroke) => setField(stroke.id, 'color', color));
    }
    return hasColor(object) ? setField(object.id, `${COLOR_FIELDS.get(object.kind)}.color`, color) : [];
}

export const lookActions = {
    show: {label: 'Show', params: [TARGETS], phrase: ({objectIds}) => `show ${objectIds}`, run: editing(({id}) => setField(id, 'hidden', undefined))},
    hide: {label: 'Hide', params: [TARGETS], phrase: ({objectIds}) => `hide ${objectIds}`, run: editing(({id}) => setField(id, 'hidden', true))},
    color: {
        label: 'Change colour',
        params: [
            {...TARGETS, needs: 'color'},
            {key: 'color', kind: 'color', label: 'Colour', initial: '#F6B234'},
        ],
        phrase: ({objectIds}) => `recolour ${objectIds}`,
        run: editing(recolor),
    },
    playClip: {
        label: 'Play a clip',
        params: [
            {...TARGETS, needs: 'clip'},
            {key: 'clip', kind: 'clip', label: 'Clip', initial: null},
        ],
        phrase: ({objectIds, clip}) => `play ${clip} of ${objectIds}`,
        run(play, action) {
            const {clips} = play.state.get();
            const started = presentObjects(play, action).map((id) => [id, {name: action.clip, starts: (clips[id]?.starts ?? 0) + 1}]);
            play.state.set({clips: {...clips, ...Object.fromEntries(started)}});
        },
    },
    /** `{objectIds, text}` */
    setText: {run: editing(({id, textProps}, {text}) => (textProps ? setField(id, 'textProps.content', text) : []))},
};
