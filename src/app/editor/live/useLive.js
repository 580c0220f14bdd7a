import {useStore} from 'zustand';
import {useEditorState} from '../hooks';

/** A component that renders `Part` with the editor's live `session`, and `Otherwise` when there is none. */
export const inSession = (Part, Otherwise) =>
    function InSession(props) {
        const session = useEditorState((state) => state.session);
        return session ? <Part session={session} {...props} /> : Otherwise && <Otherwise {...props} />;
    };

export const useLiveState = (session, name) => useStore(session, (state) => state[name]);
