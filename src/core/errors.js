/**
 * A failure that the user can act on. `message` is shown as it is, `code` is for programs.
 * `details` may hold `field` (the input at fault), `reason` (a second line) and `status` (HTTP).
 */
export class AppError extends Error {
    constructor(code, message, details = {}) {
        super(message);
        this.name = 'AppError';
        this.code = code;
        Object.assign(this, details);
    }
}

/** What to tell the user about any error. Only an AppError's own words are meant for them. */
export const messageOf = (error) => (error instanceof AppError ? error.message : 'Something went wrong. Try again.');

export const diskFull = (cause) => new AppError('diskFull', 'This device is out of space. Free some to keep saving.', {cause});
