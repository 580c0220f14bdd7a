import {readFileSync} from 'node:fs';
import {test as base, expect} from '@playwright/test';
import {createMailbox, serverHandle} from '../../support/server.js';
import {createPhone} from './phone.js';

if (!process.env.E2E_STACK) {
    throw new Error('Start the browser tests with "npm run e2e", which runs the server and the preview for them.');
}
const {previewUrl, serverUrl, env, mailLog} = JSON.parse(process.env.E2E_STACK);

const readMail = () =>
    readFileSync(mailLog, 'utf8')
        .split('\n')
        .slice(0, -1)
        .map((line) => JSON.parse(line));

export {expect};

export const test = base.extend({
    /** The run's one real server. */
    server: [{...serverHandle(serverUrl, env), previewUrl, mail: createMailbox(readMail)}, {scope: 'worker'}],

    /** Opens the app on a new phone, with createPhone's options. The test fails if any of its phones logs an error. */
    async openPhone({browser, server}, provide, testInfo) {
        const phones = [];
        await provide(({beforeOpen, ...options} = {}) => {
            function track(phone) {
                phones.push(phone);
                return beforeOpen?.(phone);
            }
            return createPhone({browser, server, previewUrl}, {...options, beforeOpen: track});
        });

        const errors = phones.flatMap((phone) => phone.errors());
        for (const [index, phone] of phones.entries()) {
            if (!phone.page.isClosed()) {
                if (testInfo.status !== testInfo.expectedStatus) {
                    const path = testInfo.outputPath(`phone-${index + 1}.png`);
                    await phone.page.screenshot({path});
                    testInfo.attachments.push({name: `phone ${index + 1}`, path, contentType: 'image/png'});
                }
                await phone.close();
            }
        }
        expect(errors, 'console and page errors').toEqual([]);
    },

    /** One phone, signed in to a new account. */
    phone: async ({openPhone}, provide) => provide(await openPhone()),
});
