import {ConflictScreen} from 'app/screens/conflict/ConflictScreen';
import {HistoryScreen} from 'app/screens/history/HistoryScreen';
import {RecentlyDeletedScreen} from 'app/screens/history/RecentlyDeletedScreen';
import {VersionScreen} from 'app/screens/history/VersionScreen';
import {LibraryScreen} from 'app/screens/library/LibraryScreen';
import {StorageScreen} from 'app/screens/storage/StorageScreen';

function LibraryRoute({navigation: {navigate}}) {
    return (
        <LibraryScreen
            onOpen={(sceneId) => navigate('Editor', {sceneId})}
            onResolve={(sceneId) => navigate('Conflict', {sceneId, backLabel: 'Library'})}
            onHistory={(sceneId) => navigate('History', {sceneId, backLabel: 'Library'})}
            onDeleted={() => navigate('RecentlyDeleted')}
            onShowPublication={(publicationId) => navigate('Publication', {publicationId})}
            onPlayPublication={(publicationId) => navigate('Player', {publicationId})}
            onBrowse={() => navigate('Discovery')}
            onJoin={() => navigate('Join')}
            onProfile={() => navigate('Settings')}
        />
    );
}

function ConflictRoute({navigation: {goBack, popTo}, route}) {
    // An editor beneath can't go on with a scene that is now deleted.
    return <ConflictScreen {...route.params} onBack={goBack} onResolved={({deleted}) => (deleted ? popTo('Library') : goBack())} />;
}

function HistoryRoute({navigation: {goBack, navigate}, route: {params}}) {
    return <HistoryScreen {...params} onBack={goBack} onView={(item) => navigate('Version', {sceneId: params.sceneId, item})} />;
}

const VersionRoute = ({navigation: {goBack, popTo}, route}) => <VersionScreen {...route.params} onBack={goBack} onDone={() => popTo('Library')} />;

VersionRoute.options = {gestureEnabled: false};

const RecentlyDeletedRoute = ({navigation: {goBack, navigate}}) => (
    <RecentlyDeletedScreen onBack={goBack} onHistory={(sceneId) => navigate('History', {sceneId})} />
);

const StorageRoute = ({navigation}) => <StorageScreen backLabel="Settings" onBack={navigation.goBack} />;

export const libraryRoutes = {
    Library: LibraryRoute,
    Conflict: ConflictRoute,
    History: HistoryRoute,
    Version: VersionRoute,
    RecentlyDeleted: RecentlyDeletedRoute,
    Storage: StorageRoute,
};
