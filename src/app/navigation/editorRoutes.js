import {EditorScreen} from 'app/editor/EditorScreen';

function EditorRoute({navigation, route}) {
    const {sceneId} = route.params;
    return <EditorScreen key={sceneId} sceneId={sceneId} onBack={navigation.goBack} onNavigate={navigation.navigate} />;
}

// A swipe from the edge orbits the view.
EditorRoute.options = {gestureEnabled: false};

export const editorRoutes = {Editor: EditorRoute};
