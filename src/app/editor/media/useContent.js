import {useSyncExternalStore} from 'react';
import {useEditor} from '../hooks';

/** What the stage has loaded for an imported object, or nothing while it is a placeholder. */
export const contentOf = (stage, id) => stage.viewOf(id)?.content?.();

export function useContent(id) {
    const {stage} = useEditor();
    return useSyncExternalStore(stage.onDrawn, () => contentOf(stage, id));
}
