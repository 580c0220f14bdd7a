import {MB} from '../limits.js';

/** docs/scripting.md states each of these. */
export const SCRIPT_LIMITS = {
    frameMs: 50,
    overruns: 3,
    sceneFrameMs: 25,
    layoutMs: 500,
    rebuildMs: 200,
    compileMs: 2000,
    textLength: 100000,
    listLength: 100000,
    callDepth: 200,
    nesting: 200,
    blockNesting: 50,
    blockNames: 1000,
    ancestors: 32,
    frameBytes: 32 * MB,
    heldBytes: 8 * MB,
    sceneBytes: 48 * MB,
    listeners: 1000,
    waitingEvents: 1000,
    messagesAFrame: 100,
    signalsAFrame: 300,
    messageLength: 1000,
    logLinesAFrame: 100,
    logLineLength: 500,
    copiedRecords: 500,
};
