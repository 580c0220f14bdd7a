const MARK = /mark-\d+/g;

const marksIn = (value) => JSON.stringify(value).match(MARK) ?? [];

/** Every edit writes a mark of its own. The ledger knows which marks each scene still owes its user. */
export function createLedger() {
    const owed = new Map();
    let made = 0;
    const owedBy = (sceneId) => owed.get(sceneId) ?? owed.set(sceneId, new Set()).get(sceneId);

    return {
        newMark: () => `mark-${++made}`,
        stored: (sceneId, mark) => owedBy(sceneId).add(mark),

        /** The user saw `before` and replaced it with `after`. Choosing a side or restoring a version forgives nothing. */
        overwritten(sceneId, before, after = null) {
            const kept = marksIn(after);
            marksIn(before).forEach((mark) => kept.includes(mark) || owedBy(sceneId).delete(mark));
        },

        /** The marks that are neither in their scene nor in a version that its History lists. */
        async findLost(client) {
            const lost = [];
            for (const [sceneId, marks] of owed) {
                const missing = new Set(marks);
                const path = `/scenes/${sceneId}/history`;
                for (const {id} of missing.size > 0 ? ((await client.get(path)).body.items ?? []) : []) {
                    if (missing.size > 0) {
                        marksIn(await client.must.get(`${path}/${id}`)).forEach((mark) => missing.delete(mark));
                    }
                }
                lost.push(...missing);
            }
            return lost;
        },
    };
}
