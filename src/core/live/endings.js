import {AppError} from '../errors.js';
import {LIMITS} from '../limits.js';

/**
 * Why the server closes a socket, by the close frame's reason. A client comes back by itself only after one that is `passing`.
 * Every code is in the 4000s, because iOS's socket takes the standard 1013 for a protocol error.
 */
export const ENDINGS = new Map(
    Object.entries({
        malformed: {closeCode: 4400, message: 'The server couldn’t read what this app sent'},
        unauthorized: {closeCode: 4401, message: 'Sign in to continue', passing: true},
        removed: {closeCode: 4403, message: 'The host removed you from this session', final: true},
        wrong_code: {closeCode: 4404, message: 'No session has that code. Check it with the host.', final: true},
        too_slow: {closeCode: 4408, message: 'The connection is too slow for this session', passing: true},
        full: {closeCode: 4409, message: `This session is full: it holds ${LIMITS.sessionSeats} people. Try again when someone leaves.`},
        ended: {closeCode: 4410, message: 'This session has ended', final: true},
        expired: {closeCode: 4411, message: `This session has expired: a code lasts ${LIMITS.sessionHours} hours`, final: true},
        replaced: {closeCode: 4412, message: 'You joined this session on another device'},
        too_often: {closeCode: 4428, message: 'You have joined this session too often. Try again in a minute.', passing: true},
        rate_limited: {closeCode: 4429, message: 'Too many wrong codes. Try again in ten minutes.'},
        flooding: {closeCode: 4430, message: 'This device sent too much at once', passing: true},
        unavailable: {closeCode: 4503, message: 'The server is busy. Try again in a moment.', passing: true},
    }),
);

export const ending = (reason) => new AppError(reason, ENDINGS.get(reason).message);
