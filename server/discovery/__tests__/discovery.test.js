import {startTestServer} from '../../../test/support/server.js';
import {describeFeed} from './feed.js';
import {describeModeration} from './moderation.js';
import {describePublishing} from './publishing.js';

// The three parts share one start of the server.
const server = {};
beforeAll(async () => {
    Object.assign(server, await startTestServer());
});
afterAll(() => server.stop());

describe('publishing', () => describePublishing(server));
describe('the feed', () => describeFeed(server));
describe('moderation', () => describeModeration(server));
