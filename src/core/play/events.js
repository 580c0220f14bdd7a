// One event may set off a chain this long, and this many events in all.
const LONGEST_CHAIN = 50;
const MOST_FOLLOWERS = 1000;
// A script can start hundreds of chains at once.
const MOST_FOLLOWERS_A_FLUSH = 5000;

/** Hands events to `deliver` in order, never one inside another. Events that keep causing each other are dropped, and `onCutOff` is told. */
export function createEventQueue({deliver, onCutOff}) {
    let waiting = [];
    let followers = 0;

    function deliverChain(first) {
        let generation = [first];
        let count = 0;
        for (let length = 0; generation.length > 0; length++) {
            count += generation.length;
            if (length > LONGEST_CHAIN || count > MOST_FOLLOWERS || (length > 0 && followers > MOST_FOLLOWERS_A_FLUSH)) {
                onCutOff();
                return;
            }
            generation.forEach(deliver);
            followers += waiting.length;
            generation = waiting;
            waiting = [];
        }
    }

    return {
        add: (event) => waiting.push(event),
        isEmpty: () => waiting.length === 0,
        flush() {
            followers = 0;
            waiting.splice(0).forEach(deliverChain);
        },
    };
}
