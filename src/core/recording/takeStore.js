import {FRAME_RATE, logPartName} from './format.js';
import {storageFull} from './problems.js';

const SUMMARY = 'take.json';
const PART_FRAMES = 2 * FRAME_RATE;

const hasSound = ({videos = []}) => videos.some(([, {isHeard}]) => isHeard);

/** An account's one take. It is written as it grows, so it outlasts the app, and stays until it is discarded. */
export function createTakeStore(files, userId) {
    const folder = `${userId}/recording`;
    const pathOf = (name) => `${folder}/${name}`;
    const discard = () => files.remove(folder);
    const writeJson = (name, value) => files.writeBytes(pathOf(name), new TextEncoder().encode(JSON.stringify(value)));

    /** Gives a new take's log. Once a write has failed, `onError` hears it and the take ends where it had got to. */
    function begin(fields, onError) {
        let take = {...fields, frames: 0, parts: 0};
        let moments = [];
        let flushedAt = 0;
        let writing = Promise.resolve();
        let failed = false;

        async function writePart(part) {
            const grown = {...take, hasSound: take.hasSound || part.moments.some(hasSound), frames: part.until, parts: take.parts + 1};
            try {
                await writeJson(logPartName(take.parts), part);
                // Written in place, a kill or a full disk would leave it empty, and the whole take unreadable.
                await writeJson(`${SUMMARY}.next`, grown);
                await files.move(pathOf(`${SUMMARY}.next`), pathOf(SUMMARY));
                take = grown;
            } catch {
                failed = true;
                onError(storageFull());
            }
        }

        function flush(until) {
            const part = {until, moments};
            moments = [];
            flushedAt = until;
            writing = writing.then(() => failed || writePart(part));
        }

        return {
            add(frame, changes) {
                if (frame - flushedAt >= PART_FRAMES) {
                    flush(frame);
                }
                moments.push({frame, ...changes});
            },
            /** Resolves with the take, or with null when none of it could be stored. */
            async end(frames) {
                flush(frames);
                await writing;
                return take.frames > 0 ? take : discard().then(() => null);
            },
        };
    }

    /** The take that was left unfinished, if any. What can't be read is cleared away. */
    async function find() {
        try {
            return JSON.parse(new TextDecoder().decode(await files.readBytes(pathOf(SUMMARY))));
        } catch {
            return discard().then(() => null);
        }
    }

    return {pathOf, begin, find, discard};
}
