const LACKING = [
    'FinalizationRegistry',
    'WebAssembly',
    'SharedArrayBuffer',
    'Atomics',
    'Array.fromAsync',
    'Array.prototype.toSorted',
    'Map.groupBy',
    'Object.groupBy',
];

/** Takes from a Node realm, given by its `globalThis`, the built-ins that React Native's Hermes doesn't have. */
export function keepHermesBuiltIns(realm) {
    for (const path of LACKING.map((name) => name.split('.'))) {
        delete path.slice(0, -1).reduce((owner, key) => owner[key], realm)[path.at(-1)];
    }
}
