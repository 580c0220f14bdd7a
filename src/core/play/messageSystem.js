const LEAST_SECONDS = 2.5;
const LETTERS_A_SECOND = 14;

/** Shows one message at a time, for as long as it takes to read. */
export function createMessageSystem(play) {
    let until = null;
    return {
        show(text) {
            until = play.time + LEAST_SECONDS + text.length / LETTERS_A_SECOND;
            play.state.set({message: text});
        },
        step() {
            if (until !== null && play.time >= until) {
                until = null;
                play.state.set({message: null});
            }
        },
        isBusy: () => until !== null,
    };
}
