import {useState} from 'react';
import {usePreventRemove} from '@react-navigation/native';
import {useDialogs} from 'app/components';
import {AuthorScreen} from 'app/screens/discovery/AuthorScreen';
import {BlockedScreen} from 'app/screens/discovery/BlockedScreen';
import {DiscoveryScreen} from 'app/screens/discovery/DiscoveryScreen';
import {ModerationScreen} from 'app/screens/discovery/ModerationScreen';
import {PlayerScreen} from 'app/screens/discovery/PlayerScreen';
import {PublicationScreen} from 'app/screens/discovery/PublicationScreen';
import {PublishedScreen} from 'app/screens/discovery/PublishedScreen';
import {PublishScreen} from 'app/screens/discovery/PublishScreen';

const NAMED_BY_BACK_BUTTON = ['Library', 'Discovery', 'Editor', 'Settings', 'Author'];

const LEAVING = {
    title: 'Discard what you typed?',
    message: 'It hasn’t been published.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
};

function goingBack({navigation, route}) {
    const {routes} = navigation.getState();
    const below = routes[routes.findIndex(({key}) => key === route.key) - 1];
    return {backLabel: NAMED_BY_BACK_BUTTON.find((name) => name === below?.name), onBack: () => navigation.goBack()};
}

const browsing = (props) => ({...goingBack(props), onOpen: (publicationId) => props.navigation.push('Publication', {publicationId})});

const DiscoveryRoute = (props) => <DiscoveryScreen initialTag={props.route.params?.tag} {...browsing(props)} />;
const AuthorRoute = (props) => <AuthorScreen authorId={props.route.params.authorId} {...browsing(props)} />;
const PublishedRoute = (props) => <PublishedScreen {...browsing(props)} />;
const ModerationRoute = (props) => <ModerationScreen {...browsing(props)} />;
const BlockedRoute = (props) => <BlockedScreen {...goingBack(props)} />;

const PlayerRoute = (props) => <PlayerScreen publicationId={props.route.params.publicationId} {...goingBack(props)} />;
PlayerRoute.options = {gestureEnabled: false};

function PublicationRoute({navigation, route}) {
    return (
        <PublicationScreen
            publicationId={route.params.publicationId}
            onPlay={(publicationId) => navigation.navigate('Player', {publicationId})}
            onOpenAuthor={(authorId) => navigation.push('Author', {authorId})}
            onOpenTag={(tag) => navigation.push('Discovery', {tag})}
            onOpenScene={(sceneId) => navigation.isFocused() && navigation.navigate('Editor', {sceneId}, {pop: true})}
            {...browsing({navigation, route})}
        />
    );
}

function PublishRoute({navigation, route}) {
    const dialogs = useDialogs();
    const [unsaved, setUnsaved] = useState(false);
    usePreventRemove(unsaved, async ({data}) => (await dialogs.confirm(LEAVING)) && navigation.dispatch(data.action));
    return <PublishScreen {...route.params} onUnsavedChange={setUnsaved} {...goingBack({navigation, route})} />;
}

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
