import {randomUUID} from 'node:crypto';
import {newStroke} from '../../src/core/sketch/strokes.js';
import {numberedId as id} from '../../test/support/ids.js';
import {cube, sketch, stroke} from '../../test/support/sceneParts.js';

const many = (length, make) => Array.from({length}, (_, index) => make(index + 1));
const dot = newStroke(stroke(1, 1, {points: many(5000, () => [0, 0, 0])}));

// Were it read, this record would be refused as invalid.
const UNREAD = {id: 'wrong'};

export function describeOversized(server) {
    let ann;
    beforeAll(async () => {
        ann = await server.signUp();
    });

    test.each([
        ['a long chain of objects', 'limit', () => `"objects":${JSON.stringify([...many(700, (number) => cube(number, {parentId: id(number + 1)})), UNREAD])}`],
        [
            'a million points',
            'limit',
            () => `"objects":[${JSON.stringify(sketch(1))}],"strokes":${JSON.stringify([...many(200, (number) => ({...dot, id: id(number + 1)})), UNREAD])}`,
        ],
        ['a vast list of junk', 'invalid', () => `"objects":[${'1,'.repeat(1e6)}1]`],
        ['deep nesting', 'too_large', () => `"x":${'['.repeat(1e5)}${']'.repeat(1e5)}`],
        ['a vast number of fields', 'too_large', () => many(20000, (number) => `"x${number}":1`).join()],
        ['millions of empty objects', 'too_large', () => `"x":[${'{},'.repeat(4e6)}{}]`],
    ])('%s', async (_what, code, fields) => {
        const body = `{"baseVersion":0,"saveId":"${randomUUID()}","title":"Vast",${fields()}}`;
        expect((await ann.put(`/scenes/${randomUUID()}`, body, {headers: {'content-type': 'application/json'}})).body.error.code).toBe(code);
    });

    test('brackets and quotes in a text don’t count', async () => {
        const notes = '\\"[{:'.repeat(20000);
        expect((await ann.put(`/scenes/${randomUUID()}`, {baseVersion: 0, saveId: randomUUID(), title: '\\', notes})).status).toBe(200);
    });
}
