const STEP_BUDGET_MS = 50;
const MOST_CHORES = 5000;

/** Runs iterators in order, each to its end. Once a step's time is spent the rest waits for the next, so that touches get through. */
export function createChores({now, cutOff}) {
    const chores = [];
    let spentMs = 0;

    function work() {
        const began = now() - spentMs;
        for (; chores.length > 0 && spentMs < STEP_BUDGET_MS; spentMs = now() - began) {
            if (chores[0].next().done) {
                chores.shift();
            }
        }
    }

    return {
        add(chore) {
            if (chores.length < MOST_CHORES) {
                chores.push(chore);
                work();
            } else {
                chores.length = 0;
                cutOff();
            }
        },
        beginStep() {
            spentMs = 0;
            work();
        },
        isEmpty: () => chores.length === 0,
    };
}
