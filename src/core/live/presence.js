import equal from 'fast-deep-equal';
import {LIMITS} from '../limits.js';
import {targetOf} from '../scene/edits.js';
import {createPacer} from './pacer.js';
import {PREVIEW_BYTES} from './wire.js';

const POSE_FIELDS = ['position', 'rotation', 'scale'];
export const GESTURE_BYTES_PER_MS = 100;

const objectIdsOf = (edits) => [...new Set(edits.map((edit) => edit.record?.objectId ?? targetOf(edit)))].slice(0, LIMITS.sceneObjects);

function presenceOf(gesture, attention) {
    if (gesture.some(({collection}) => collection === 'strokes')) {
        return {doing: 'drawing', objectIds: objectIdsOf(gesture)};
    }
    return gesture.some(({field}) => POSE_FIELDS.includes(field)) ? {doing: 'moving', objectIds: objectIdsOf(gesture)} : attention;
}

// Each person's preview is checked by itself, so none may alter what another's was checked against.
const isGesture = ({type, field, record}, stored) => (type === 'add' ? !stored || stored.kind === record.kind : type === 'edit' && stored && field !== 'kind');

/** Tells the others of this user's gestures in progress and of what they hold, and shows theirs. None of it is stored. */
export function createPresence({scene, link}) {
    const shown = new Set();
    let gesture = [];
    let attention = {doing: null, objectIds: []};
    let told = attention;
    let hasGestured = false;

    const sendGesture = () => link.send({type: 'preview', edits: gesture}, PREVIEW_BYTES);
    // Every phone must take in all the gestures at once, so they share its pace.
    const frames = createPacer(() => (gesture.length > 0 ? sendGesture() * (shown.size + 1) : 0), GESTURE_BYTES_PER_MS);
    const endings = createPacer(() => (gesture.length === 0 ? sendGesture() : 0));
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
            hasGestured = true;
            frames.request();
        } else {
            sendGesture();
        }
        tell();
    });

    return {
        /** For those who may have missed it: a gesture whose end was lost would stay on their screens. */
        tellAgain() {
            news.request();
            return hasGestured && endings.request();
        },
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
            shown[edits.length > 0 ? 'add' : 'delete'](by);
            try {
                scene.preview(
                    edits.filter((edit) => !inHand.has(targetOf(edit)) && isGesture(edit, scene.stored(targetOf(edit)))),
                    by,
                );
            } catch {
                hide(by);
            }
        },
        stop() {
            stopListening();
            [frames, endings, news].forEach((pacer) => pacer.stop());
        },
    };
}
