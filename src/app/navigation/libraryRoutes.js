import {LibraryScreen} from 'app/screens/library/LibraryScreen';

function LibraryRoute({navigation: {navigate}}) {
    return (
        <LibraryScreen
            onOpen={(sceneId) => navigate('Editor', {sceneId})}
            onResolve={(sceneId) => navigate('Conflict', {sceneId})}
            onHistory={(sceneId) => navigate('History', {sceneId})}
            onDeleted={() => navigate('RecentlyDeleted')}
            onBrowse={() => navigate('Discovery')}
            onProfile={() => navigate('Settings')}
        />
    );
}

export const libraryRoutes = {Library: LibraryRoute};
