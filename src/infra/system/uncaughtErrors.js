import {createSignal} from 'core/signal';

/** @returns {import('core/ports/system').OnUncaughtError} */
export function catchUncaughtErrors() {
    const thrown = createSignal();
    const report = ErrorUtils.getGlobalHandler();
    // With no listener there is no screen to recover on, and the error stays fatal.
    ErrorUtils.setGlobalHandler((error, isFatal) => {
        report(error, isFatal && !thrown.hasListeners());
        if (isFatal) {
            thrown.emit(error);
        }
    });
    return thrown.on;
}
