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

/** Scrolls a grid, which draws only the cards near the screen, until it has drawn the `wanted` one. */
export async function scrollUntil(grid, wanted) {
    async function scrollOn() {
        await grid.evaluate((element) => {
            // Never past what has been drawn, or a slow machine could skip the card.
            const drawnTo = [...element.querySelectorAll('[role=listitem]')].at(-1)?.getBoundingClientRect().bottom;
            element.scrollTop += drawnTo > element.getBoundingClientRect().top + 300 ? 200 : 0;
        });
        return wanted.count();
    }
    await expect.poll(scrollOn, {intervals: [100]}).toBe(1);
}
