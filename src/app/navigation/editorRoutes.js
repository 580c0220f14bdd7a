import {EditorScreen} from 'app/editor/EditorScreen';

const EditorRoute = ({go, params: {sceneId}}) => <EditorScreen key={sceneId} sceneId={sceneId} onBack={go.back} onNavigate={go.open} />;

// A swipe from the edge orbits the view.
EditorRoute.options = {gestureEnabled: false};

export const editorRoutes = {Editor: EditorRoute};
