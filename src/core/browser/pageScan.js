import pLimit from 'p-limit';
import * as z from 'zod';
import {createSignal} from '../signal.js';
import {ADDRESS_LENGTH, parseAddress} from './address.js';
import {typeByContent, typeByName} from './fileTypes.js';
import {fileNameOf, tidyName} from './names.js';
import {BATCH} from './scanScript.js';

/** The most addresses that are looked at on one page. */
export const MOST_FILES = 5000;

const PEEKS_AT_ONCE = 4;
const GATHER_MS = 120;
const MESSAGE_LENGTH = BATCH * 3 * ADDRESS_LENGTH;

const addressField = z.string().max(ADDRESS_LENGTH);
const foundSchema = z.object({
    url: addressField,
    name: z.string().max(80).optional(),
    preview: addressField.optional(),
    isFile: z.boolean().optional(),
    isLink: z.boolean().optional(),
});
const messageSchema = z.object({page: z.string(), found: z.array(foundSchema).max(BATCH)});

function readMessage(text) {
    try {
        return text.length <= MESSAGE_LENGTH ? messageSchema.parse(JSON.parse(text)) : null;
    } catch {
        return null;
    }
}

const withoutFragment = (url) => url?.href.split('#')[0];

/**
 * The files of the page that is open, as `{id: its address, type, name, preview?, isLink?}` in the order found. A page can send
 * anything, so all that a message can do is add http(s) addresses to this list.
 * @param {import('../ports/web.js').WebFiles} webFiles
 */
export function createPageScan(webFiles) {
    const changed = createSignal();
    let page;
    let state;
    let timer;

    function publish() {
        clearTimeout(timer);
        timer = undefined;
        state = {files: [...page.files.values()].filter(({type}) => type), isChecking: page.checks > 0, isFull: page.files.size >= MOST_FILES};
        changed.emit();
    }

    const publishSoon = () => (timer ??= setTimeout(publish, GATHER_MS));

    function open(address) {
        page?.inTurn.clearQueue();
        page?.controller.abort();
        page = {address, files: new Map(), checks: 0, inTurn: pLimit(PEEKS_AT_ONCE), controller: new AbortController()};
        publish();
    }

    async function check(file, owner) {
        owner.checks++;
        file.type = await owner.inTurn(() => webFiles.peek(file.id, {signal: owner.controller.signal}).then(typeByContent));
        owner.checks--;
        return owner === page && publishSoon();
    }

    function add({url: address, name = '', preview, isFile, isLink}) {
        // A page is scanned more than once, and a phone parses addresses slowly.
        if (page.files.has(address) || page.files.size >= MOST_FILES) {
            return;
        }
        const url = parseAddress(address);
        const id = withoutFragment(url);
        const type = url && typeByName(url);
        if (type === null || page.files.has(id)) {
            return;
        }
        const file = {id, type, isLink, name: tidyName(name) || tidyName(fileNameOf(url)), preview: preview && parseAddress(preview)?.href};
        page.files.set(id, file);
        // Following just any link could sign the user out or buy something, so one is looked into only if it names a file.
        if (!type && (isFile || [...url.searchParams.values()].some((pathname) => typeByName({pathname})))) {
            check(file, page);
        }
        publishSoon();
    }

    open();
    return {
        /** `{files, isChecking, isFull}` */
        get: () => state,
        subscribe: changed.on,
        add,
        /** Starts over if this is another page. */
        showPage(address) {
            const next = withoutFragment(parseAddress(address));
            if (next !== page.address) {
                open(next);
            }
        },
        hear(text) {
            const message = readMessage(text);
            if (message && page.address && withoutFragment(parseAddress(message.page)) === page.address) {
                message.found.forEach(add);
            }
        },
        close: () => open(),
    };
}
