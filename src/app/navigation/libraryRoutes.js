import {ConflictScreen} from 'app/screens/conflict/ConflictScreen';
import {HistoryScreen} from 'app/screens/history/HistoryScreen';
import {RecentlyDeletedScreen} from 'app/screens/history/RecentlyDeletedScreen';
import {VersionScreen} from 'app/screens/history/VersionScreen';
import {LibraryScreen} from 'app/screens/library/LibraryScreen';
import {StorageScreen} from 'app/screens/storage/StorageScreen';

const LibraryRoute = ({go: {open}}) => (
    <LibraryScreen
        onOpen={(sceneId) => open('Editor', {sceneId})}
        onResolve={(sceneId) => open('Conflict', {sceneId})}
        onHistory={(sceneId) => open('History', {sceneId})}
        onDeleted={() => open('RecentlyDeleted')}
        onShowPublication={(publicationId) => open('Publication', {publicationId})}
        onPlayPublication={(publicationId) => open('Player', {publicationId})}
        onBrowse={() => open('Discovery')}
        onJoin={() => open('Join')}
        onProfile={() => open('Settings')}
    />
);

// An editor beneath can't go on with a scene that is now deleted.
const ConflictRoute = ({go, params}) => <ConflictScreen {...params} {...go.leaving} onResolved={({deleted}) => (deleted ? go.show('Library') : go.back())} />;

const HistoryRoute = ({go, params}) => <HistoryScreen {...params} {...go.leaving} onView={(item) => go.open('Version', {...params, item})} />;
const RecentlyDeletedRoute = ({go}) => (
    <RecentlyDeletedScreen {...go.leaving} onHistory={(sceneId) => go.open('History', {sceneId})} onRestored={() => go.show('Library')} />
);
const StorageRoute = ({go}) => <StorageScreen {...go.leaving} />;

// Only its own Back closes an editor, since that takes its picture and asks about a live session.
function VersionRoute({go, params}) {
    const onDone = () => (params.fromEditor ? go.show('Editor', {sceneId: params.sceneId}) : go.show('Library'));
    return <VersionScreen {...params} {...go.leaving} onDone={onDone} />;
}
VersionRoute.options = {gestureEnabled: false};

export const libraryRoutes = {
    Library: LibraryRoute,
    Conflict: ConflictRoute,
    History: HistoryRoute,
    Version: VersionRoute,
    RecentlyDeleted: RecentlyDeletedRoute,
    Storage: StorageRoute,
};
