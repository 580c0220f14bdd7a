/** Returns the function that gives each stage its own `make(stage)`, made when first asked for. */
export function perStage(make) {
    const made = new WeakMap();
    return (stage) => {
        if (!made.has(stage)) {
            made.set(stage, make(stage));
        }
        return made.get(stage);
    };
}
