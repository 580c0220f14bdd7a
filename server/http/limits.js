import {createHash} from 'node:crypto';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import ipaddr from 'ipaddr.js';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {httpError} from './errors.js';

// One IPv6 subscriber has a whole /64 of addresses to pick from.
function subscriberOf(text) {
    const address = ipaddr.process(text);
    return address.kind() === 'ipv6' ? address.parts.slice(0, 4) : address;
}

// Keys are made of e-mail and network addresses, which the table has no need to hold.
const digest = (part) => createHash('sha256').update(String(part)).digest('hex').slice(0, 32);
const keyOf = (parts) => parts.map((part) => digest(ipaddr.IPv6.isValid(part) ? subscriberOf(part) : part)).join(':');

function tooMany(message, waitMs) {
    const seconds = Math.max(1, Math.ceil(waitMs / 1000));
    const wait = formatDistanceStrict(0, seconds * 1000, {roundingMethod: 'ceil'});
    return httpError(429, 'rate_limited', `${message.replace(/\.$/, '')}. Try again in ${wait}.`, {headers: {'Retry-After': String(seconds)}});
}

/** Rate limits, counted in PostgreSQL so that all server processes share them. */
export function createLimits({sidePool, sql}) {
    const store = {storeClient: sidePool, storeType: 'pool', tableName: 'rate_limits', tableCreated: true, clearExpiredByTimeout: false};
    return {
        /** Allows `points` uses of one key in `seconds`. A key may have several parts. */
        define(name, {points, seconds, message = 'Too many attempts'}) {
            const limiter = new RateLimiterPostgres({...store, keyPrefix: name, points, duration: seconds});
            return {
                async consume(...parts) {
                    try {
                        await limiter.consume(keyOf(parts));
                    } catch (refusal) {
                        throw refusal instanceof RateLimiterRes ? tooMany(message, refusal.msBeforeNext) : refusal;
                    }
                },
                refund: (...parts) => limiter.reward(keyOf(parts)),
                reset: (...parts) => limiter.delete(keyOf(parts)),
            };
        },

        /** Drops every count whose key has this part. */
        forget: (part, transaction) => sql('DELETE FROM rate_limits WHERE strpos(key, $1) > 0', [digest(part)], transaction),

        sweep: () => sql('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]),
    };
}
