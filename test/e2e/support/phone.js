import {readPixels} from '../../support/pixels.js';
import {createTouch} from './touch.js';

export const DEVICES = {
    phone: {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
    small: {viewport: {width: 360, height: 640}, insets: {top: 24, bottom: 0}},
    tablet: {viewport: {width: 1180, height: 820}, insets: {top: 24, bottom: 20}},
};

// Chromium logs each refused or failed request, and tests cause those on purpose. A server's crash is never expected.
const NETWORK_NOISE = [/^Failed to load resource(?!.*status of 500)/, /^WebSocket connection to/];

// Runs in the page. Android doesn't multisample either, and React keeps its warnings without its profiling marks.
function spareTheProcessor() {
    const {getContext} = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
        return getContext.call(this, type, {...options, antialias: false});
    };
    delete console.timeStamp;
    delete console.createTask;
}

/**
 * Opens the app in a browser context with storage of its own, which stands for one phone. It is signed in as `user`:
 * a new account by default, nobody if null. Further options, such as `colorScheme`, are Playwright's.
 */
export async function createPhone({browser, server, previewUrl}, {user, path = '/', device = 'phone', beforeOpen, ...options} = {}) {
    const context = await browser.newContext({
        baseURL: previewUrl,
        viewport: DEVICES[device].viewport,
        hasTouch: true,
        locale: 'en-US',
        timezoneId: 'UTC',
        ...options,
    });
    await context.addInitScript(spareTheProcessor);
    const page = await context.newPage();
    const cdp = await context.newCDPSession(page);
    const setInsets = (name) => cdp.send('Emulation.setSafeAreaInsetsOverride', {insets: DEVICES[name].insets});
    await setInsets(device);

    const errors = [];
    const allowed = [...NETWORK_NOISE];
    page.on('pageerror', (error) => errors.push(error.stack || error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

    // A phone has the app installed, so the preview's own files still load with no connection.
    const appFiles = ({origin, pathname}) => origin === previewUrl && /^\/(preview\/|$)/.test(pathname);
    const serveInstalled = async (route) => route.fulfill({response: await route.fetch()});

    async function setOffline(offline) {
        await context.setOffline(offline);
        // Playwright's own switch leaves navigator.onLine true after a reload.
        await cdp.send('Network.overrideNetworkState', {offline, latency: 0, downloadThroughput: -1, uploadThroughput: -1});
    }

    const phone = {
        user: user === undefined ? await server.signUp() : user,
        page,
        context,
        cdp,
        touch: createTouch(cdp),
        async signIn({email, password}) {
            await page.getByLabel(/^E-?mail/).fill(email);
            const passwordField = page.getByLabel('Password', {exact: true});
            await passwordField.fill(password);
            await passwordField.press('Enter');
            await passwordField.waitFor({state: 'detached'});
        },
        async goOffline() {
            await context.route(appFiles, serveInstalled);
            await setOffline(true);
        },
        async goOnline() {
            await setOffline(false);
            await context.unroute(appFiles, serveInstalled);
        },
        /** Turns into another of DEVICES without reloading. */
        async resize(name) {
            await page.setViewportSize(DEVICES[name].viewport);
            await setInsets(name);
        },
        pixels: async () => readPixels(await page.screenshot({scale: 'css'})),
        /** Lets a console or page error pass that the test causes on purpose. */
        allowError: (pattern) => allowed.push(pattern),
        errors: () => errors.filter((text) => !allowed.some((pattern) => pattern.test(text))),
        async close() {
            await context.unrouteAll({behavior: 'ignoreErrors'});
            await context.close();
        },
    };

    await beforeOpen?.(phone);
    await page.goto(path);
    if (phone.user) {
        await phone.signIn(phone.user);
    }
    return phone;
}
