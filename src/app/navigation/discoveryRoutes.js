import {AuthorScreen} from 'app/screens/discovery/AuthorScreen';
import {BlockedScreen} from 'app/screens/discovery/BlockedScreen';
import {DiscoveryScreen} from 'app/screens/discovery/DiscoveryScreen';
import {ModerationScreen} from 'app/screens/discovery/ModerationScreen';
import {PlayerScreen} from 'app/screens/discovery/PlayerScreen';
import {PublicationScreen} from 'app/screens/discovery/PublicationScreen';
import {PublishedScreen} from 'app/screens/discovery/PublishedScreen';
import {PublishScreen} from 'app/screens/discovery/PublishScreen';
import {useLeavingGuard} from './useLeavingGuard';

const browsing = (go) => ({...go.leaving, onOpen: (publicationId) => go.open('Publication', {publicationId})});

const DiscoveryRoute = ({go, params}) => <DiscoveryScreen {...params} {...browsing(go)} />;
const AuthorRoute = ({go, params}) => <AuthorScreen {...params} {...browsing(go)} />;
const PublishedRoute = ({go}) => <PublishedScreen {...browsing(go)} />;
const ModerationRoute = ({go}) => <ModerationScreen {...browsing(go)} />;
const BlockedRoute = ({go}) => <BlockedScreen {...go.leaving} />;
const PublishRoute = ({go, params}) => <PublishScreen {...params} onUnsavedChange={useLeavingGuard()} {...go.leaving} />;

const PlayerRoute = ({go, params}) => <PlayerScreen {...params} {...go.leaving} />;
PlayerRoute.options = {gestureEnabled: false};

const PublicationRoute = ({go, params}) => (
    <PublicationScreen
        {...params}
        onPlay={(publicationId) => go.open('Player', {publicationId})}
        onOpenAuthor={(authorId) => go.open('Author', {authorId})}
        onOpenTag={(initialTag) => go.open('Discovery', {initialTag})}
        onOpenScene={(sceneId) => go.show('Editor', {sceneId})}
        {...browsing(go)}
    />
);

export const discoveryRoutes = {
    Discovery: DiscoveryRoute,
    Publication: PublicationRoute,
    Author: AuthorRoute,
    Player: PlayerRoute,
    Publish: PublishRoute,
    Published: PublishedRoute,
    Moderation: ModerationRoute,
    Blocked: BlockedRoute,
};
