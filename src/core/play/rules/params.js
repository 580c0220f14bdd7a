/** A trigger or action with the initial value of each param that it leaves out. `definition` is its entry in TRIGGERS or ACTIONS. */
export function withInitials(definition, part) {
    if (!definition.params) {
        return part;
    }
    const filled = {...part};
    definition.params.forEach(({key, initial}) => {
        if (filled[key] === undefined && initial !== undefined) {
            filled[key] = initial;
        }
    });
    return filled;
}
