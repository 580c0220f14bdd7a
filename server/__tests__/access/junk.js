import {EVERY_RECORD} from './examples.js';

const TEXTS = ['', ' ', '\0', '\ud83d', '%', "' OR 1=1; --", '$1', '../..', '__proto__', 'constructor', 'scene', '🌙'.repeat(300), '9'.repeat(30), '1e999'];
const VALUES = [...TEXTS, undefined, null, true, -1, 0, 0.5, 2 ** 31, 1e300, [], [null], [[]], {}, {valueOf: 1, toString: 1}, {length: 1e9}];

/** A value with one part, at any depth, replaced by junk. */
function spoil(random, value) {
    if (typeof value !== 'object' || value === null || random.chance(0.15)) {
        return random.pick(VALUES);
    }
    const key = random.pick([...Object.keys(value), 'extra']);
    return Object.assign(Array.isArray(value) ? [] : {}, value, {[key]: spoil(random, value[key])});
}

function spoilBytes(random, bytes) {
    const spoilt = Buffer.from(bytes);
    spoilt[random.int(0, Math.min(bytes.length, 80) - 1)] = random.int(0, 255);
    return random.chance(0.3) ? spoilt.subarray(0, random.int(0, bytes.length)) : spoilt;
}

const times = (count, spoiler) => Array(count).fill(spoiler);

const rawBodyOf = (type) => () => ({body: '--x\r\n{"', headers: {'content-type': type}});

/**
 * Functions that each take a good request, `{params, query, body}`, and give one part of it spoilt, so that the request
 * gets as far into its route as it can. The route's OpenAPI description names its inputs.
 */
export function spoilersFor(random, {parameters, requestBody}) {
    const fields = Object.keys(requestBody?.content['application/json']?.schema.properties ?? {});
    const ofParameter = (name, part) => (good) => ({[part]: {...good[part], [name]: random.pick(TEXTS)}});
    const ofField = (name, extras) => (good) => ({body: {...good.body, ...extras, [name]: spoil(random, {...good.body, ...extras}[name])}});
    return [
        ...parameters.flatMap(({name, in: place}) => times(2, ofParameter(name, place === 'path' ? 'params' : 'query'))),
        ...fields.flatMap((name) => (name in EVERY_RECORD ? times(6, ofField(name, EVERY_RECORD)) : times(3, ofField(name)))),
        ...(requestBody && fields.length === 0 ? times(6, ({body}) => ({body: spoilBytes(random, body)})) : []),
        ...(requestBody ? ['application/json', 'multipart/form-data; boundary=x'].map(rawBodyOf) : []),
        () => ({headers: random.pick([{range: 'bytes=5-1'}, {range: 'bytes=-0'}, {'if-match': '"x"'}, {authorization: 'Bearer %'}])}),
    ];
}
