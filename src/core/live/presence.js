import equal from 'fast-deep-equal';
import {targetOf} from '../scene/edits.js';
import {createPacer} from './pacer.js';
import {PREVIEW_BYTES} from './wire.js';

const POSE_FIELDS = ['position', 'rotation', 'scale'];

const objectIdsOf = (edits) => [...new Set(edits.map((edit) => edit.record?.objectId ?? targetOf(edit)))];

function presenceOf(gesture, attention) {
    if (gesture.some(({collection}) => collection === 'strokes')) {
        return {doing: 'drawing', objectIds: objectIdsOf(gesture)};
    }
    return gesture.some(({field}) => POSE_FIELDS.includes(field)) ? {doing: 'moving', objectIds: objectIdsOf(gesture)} : attention;
}

/** Tells the others of this user's gestures in progress and of what they hold, and shows theirs. None of it is stored. */
export function createPresence({scene, link}) {
    const shown = new Set();
    let gesture = [];
    let attention = {doing: null, objectIds: []};
    let told = attention;

    const frames = createPacer(() => (gesture.length > 0 ? link.send({type: 'preview', edits: gesture}, PREVIEW_BYTES) : 0));

    const news = createPacer(() => link.send({type: 'presence', ...told}));

    function tell() {
        const present = presenceOf(gesture, attention);
        if (!equal(present, told)) {
            told = present;
            news.request();
        }
    }

    function hide(userId) {
        shown.delete(userId);
        scene.preview([], userId);
    }

    const stopListening = scene.onPreview(({owner, edits}) => {
        if (owner !== 'local') {
            return;
        }
        gesture = edits;
        if (edits.length > 0) {
            frames.request();
        } else {
            link.send({type: 'preview', edits});
        }
        tell();
    });

    return {
        tellAgain: news.request,
        hide,
        hideAll: () => shown.forEach(hide),
        /** What the user is about between gestures: `{doing, objectIds}`. */
        attend(next) {
            attention = next;
            tell();
        },
        show({by, edits}) {
            // What is under this user's finger stays there.
            const inHand = new Set(gesture.map(targetOf));
            shown.add(by);
            try {
                scene.preview(
                    edits.filter((edit) => !inHand.has(targetOf(edit))),
                    by,
                );
            } catch {
                hide(by);
            }
        },
        stop() {
            stopListening();
            frames.stop();
            news.stop();
        },
    };
}
