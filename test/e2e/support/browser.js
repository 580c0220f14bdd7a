import {startSampleSite} from '../../../dev/sampleSite/index.js';
import {test as base, expect} from './index.js';

export const test = base.extend({
    /** The sample site, with the `requests` that it has had. */
    // eslint-disable-next-line no-empty-pattern
    async site({}, provide) {
        const requests = [];
        const site = await startSampleSite({onRequest: (request) => requests.push(request)});
        await provide({...site, requests});
        site.stop();
    },
});

/** The page that the Browser, or an open Web Panel, shows. */
export const webPageOf = ({page}) => page.frameLocator('iframe[title="Web page"]');

/** Scrolls a grid that draws only the `cards` near the screen, until it has drawn the `wanted` one. */
export const scrollUntil = (cards, wanted) =>
    expect
        .poll(
            () =>
                cards
                    .last()
                    .scrollIntoViewIfNeeded()
                    .then(() => wanted.count()),
            {intervals: [100]},
        )
        .toBe(1);
