import {addAuthorRoutes} from './authorRoutes.js';
import {addCollectionRoutes} from './collectionRoutes.js';
import {createCovers} from './covers.js';
import {createFeed} from './feed.js';
import {addFeedRoutes} from './feedRoutes.js';
import {createListings} from './listings.js';
import {definePublication} from './models.js';
import {addModerationRoutes} from './moderationRoutes.js';
import {addPlayerRoutes} from './playerRoutes.js';
import {addPlayingRoutes} from './playingRoutes.js';
import {createPublisher} from './publisher.js';
import {addPublishingRoutes} from './publishingRoutes.js';
import {addRemixRoutes} from './remixRoutes.js';
import {createSearchIndex} from './searchIndex.js';
import {createSnapshots} from './snapshots.js';

const ROUTES = [
    addPublishingRoutes,
    addPlayingRoutes,
    addPlayerRoutes,
    addRemixRoutes,
    addFeedRoutes,
    addAuthorRoutes,
    addCollectionRoutes,
    addModerationRoutes,
];

export function setUpDiscovery(context) {
    const {sequelize, sql, events, jobs} = context;
    const Publication = definePublication(sequelize);
    const snapshots = createSnapshots(context);
    const covers = createCovers(context);
    const searchIndex = createSearchIndex(context);
    const listings = createListings(context, {snapshots});
    const feed = createFeed(context, {listings, searchIndex});
    const publisher = createPublisher(context, {Publication, snapshots, covers, searchIndex});

    ROUTES.forEach((addRoutes) => addRoutes(context, {Publication, snapshots, covers, listings, feed, publisher}));

    events.on('scene.deleted', ({sceneId, ownerId}, transaction) => publisher.withdraw({sceneId, ownerId}, transaction));
    events.on('account.closing', ({userId}, transaction) => publisher.withdraw({ownerId: userId, withdrawn: false}, transaction));
    events.on('account.purge', ({userId}) => covers.removeAll(userId));

    jobs.define('discovery-sweep', () => sql(`DELETE FROM collect_changes WHERE changed_at < now() - interval '7 days'`), {cron: '41 3 * * *'});
}
