// Hermes lacks this, and three's renderer makes two as it starts. They only tidy up after what was never disposed, so doing nothing is safe.
globalThis.FinalizationRegistry ??= class {
    register() {}
    unregister() {}
};
