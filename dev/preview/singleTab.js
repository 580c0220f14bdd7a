const LOCK = 'scenelark-preview';
// After a reload, the page that went may hold the lock a moment longer.
const PATIENCE_MS = 500;

/** `localhost` and `127.0.0.1` are two origins with storage of their own, so they make two phones. */
export const otherPhoneUrl = Object.assign(new URL(location.origin), {hostname: location.hostname === 'localhost' ? '127.0.0.1' : 'localhost'}).href;

/** A browser lets one tab hold the database. Resolves once this tab is the one, and calls `onWaiting` while another is. */
export const becomeOnlyTab = (onWaiting) =>
    new Promise((resolve) => {
        const waiting = setTimeout(onWaiting, PATIENCE_MS);
        navigator.locks.request(LOCK, () => {
            clearTimeout(waiting);
            resolve();
            // Held until the tab closes.
            return new Promise(() => {});
        });
    });

export const SecondTabNotice = () => (
    <p className="notice" role="alert">
        The preview is already open in another tab: close that one, or open <a href={otherPhoneUrl}>{otherPhoneUrl}</a> as a second device.
    </p>
);
