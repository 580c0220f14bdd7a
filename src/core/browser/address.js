import * as z from 'zod';

export const ADDRESS_LENGTH = 2048;

const HAS_SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d+([/?#]|$))/i;
const THIS_DEVICE = /^(localhost|127(\.\d+){3}|\[::1\])([:/?#]|$)/i;

/** An http(s) address as a URL, without any name and password. Anything else gives null. */
export function parseAddress(text) {
    try {
        const url = Object.assign(new URL(text), {username: '', password: ''});
        return ['http:', 'https:'].includes(url.protocol) ? url : null;
    } catch {
        return null;
    }
}

export const isWebAddress = (text) => Boolean(parseAddress(text));

export const isSecure = (address) => /^https:/i.test(address);

/** The site's name. Its end says whose site it is, so a long one loses its start. */
export function domainOf(address, length = 40) {
    const domain = parseAddress(address)?.host.replace(/^www\./, '') ?? '';
    return domain.length > length ? `…${domain.slice(1 - length)}` : domain;
}

function readTyped(typed, context) {
    function refuse(message) {
        context.addIssue(message);
        return z.NEVER;
    }
    const hasScheme = HAS_SCHEME.test(typed);
    if (hasScheme && !/^https?:/i.test(typed)) {
        return refuse('Only http and https pages can be opened');
    }
    const isLocal = THIS_DEVICE.test(typed);
    const url = parseAddress(hasScheme ? typed : `${isLocal ? 'http' : 'https'}://${typed}`);
    if (!url || /^[^/]*\s/.test(typed) || !(hasScheme || isLocal || /[.:]/.test(url.hostname))) {
        return refuse('Type a web address, such as example.org');
    }
    return url.href.length > ADDRESS_LENGTH ? refuse('This address is too long') : url.href;
}

/** An address as a person types or pastes it. */
export const typedAddress = z.string().trim().transform(readTyped);
