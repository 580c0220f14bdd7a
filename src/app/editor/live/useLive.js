import {useStore} from 'zustand';
import {useEditorState} from '../hooks';

/** The live session that the editor's scene is in, if any. */
export const useLiveSession = () => useEditorState((state) => state.session);

/** A part of its state, for components that render only in a session. */
export const useLiveState = (session, name) => useStore(session, (state) => state[name]);
