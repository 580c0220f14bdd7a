import {blobAt} from './browserFiles';

const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

function showSheet({title, message, url}) {
    const sheet = element('dialog', {
        ariaLabel: 'System share sheet',
        style: 'max-width: 300px; padding: 20px; border: 0; border-radius: 16px; font: 15px system-ui; overflow-wrap: anywhere',
    });
    sheet.append(
        element('small', {textContent: 'A phone opens its share sheet with:'}),
        element('h3', {textContent: title}),
        element('p', {textContent: message ?? ''}),
        ...(url ? [element('a', {textContent: url, href: url, target: '_blank'})] : []),
        element('button', {textContent: 'Done', style: 'display: block; margin: 16px 0 0 auto; padding: 8px 16px', onclick: () => sheet.close()}),
    );
    document.body.append(sheet);
    sheet.showModal();
    return new Promise((resolve) => sheet.addEventListener('close', () => resolve(true))).finally(() => sheet.remove());
}

/** The Sharing port: text is shown in a dialog, and a file is downloaded. */
export const createBrowserSharing = () => ({
    shareText: showSheet,
    async shareFile({path, name, type}) {
        // A copy, so that the caller can remove its file while the download runs.
        const copy = new Blob([await (await blobAt(path)).arrayBuffer()], {type});
        element('a', {href: URL.createObjectURL(copy), download: name}).click();
        return true;
    },
});
