import {useSyncExternalStore} from 'react';

/** Follows a part of a play's state. `select` must return a value that is in the state, not build a new one. */
export const usePlayState = (play, select) => useSyncExternalStore(play.state.subscribe, () => select(play.state.get()));
