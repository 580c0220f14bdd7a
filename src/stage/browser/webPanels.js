import {createSignal} from 'core/signal';
import {perStage} from '../media/perStage';

/**
 * Which addresses a stage's Web Panels may load, and which panel is open flat. Loading a page tells its site who is
 * looking, so none loads until it is allowed.
 */
export const webPanelsOf = perStage((stage) => {
    const changed = createSignal();
    const allowed = new Set();
    const visits = new Map();
    let opened = null;

    /** The page that an object shows: its own address, or where the user went from there. */
    const pageOf = ({id, url}) => (visits.get(id)?.from === url ? visits.get(id).url : url);

    function allow(url) {
        if (!allowed.has(url)) {
            allowed.add(url);
            changed.emit();
        }
    }

    function open(id) {
        const object = stage.scene.get(id);
        opened = {id, from: object.url, url: pageOf(object)};
        allowed.add(object.url);
        changed.emit();
    }

    return {
        subscribe: changed.on,
        isAllowed: (url) => allowed.has(url),
        isOpen: ({id, url}) => opened?.id === id && opened.from === url,
        allow,
        open,
        pageOf,

        /** Puts the open panel back in the scene, showing `url`. */
        close(url) {
            if (opened) {
                visits.set(opened.id, {...opened, url: url ?? opened.url});
                opened = null;
                changed.emit();
            }
        },

        /** A player's first tap loads a panel, and the next opens it. */
        tap(id) {
            const {kind, url} = stage.scene.get(id) ?? {};
            if (kind === 'webPanel' && url) {
                return allowed.has(url) ? open(id) : allow(url);
            }
            return undefined;
        },
    };
});
