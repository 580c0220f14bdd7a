import {sceneWith} from '../../../../test/physics/games.js';
import {box} from '../../../../test/scripts/harness.js';
import {numberedId} from '../../../../test/support/ids.js';
import {createUndoHistory} from '../../scene/index.js';
import {highlight} from '../editing/highlight.js';
import {afterArrow, afterKey, afterTyping} from '../editing/typing.js';
import {noteLastError, scriptOf, writeScript} from '../scripts.js';

const withCaret = ({text, caret}) => `${text.slice(0, caret)}|${text.slice(caret)}`;

test.each([
    ['say(|)', '“', 'say("|)'],
    ["say('hi|", '’', "say('hi'|"],
    ['|', 'say(“Hi”, −1);\r\n\tgo(…all)', 'say("Hi", -1);\n  go(...all)|'],
    ['|', `say('It’s “on”'); // a — b`, `say('It’s “on”'); // a — b|`],
    ["say('|')", 'It’s', "say('It’s|')"],
    ['  a;|\nb;', '\n', '  a;\n  |\nb;'],
    ['  if (a) {|}', '\n', '  if (a) {\n    |\n  }'],
    ['{\n  |', '}', '{\n}|'],
])('in %j, typing %j gives %j', (before, typed, after) => {
    expect(withCaret(afterTyping(before.replace('|', ''), before.replace('|', typed), before.indexOf('|')))).toBe(after);
});

test('a dash that the keyboard makes of two hyphens is taken apart again', () => {
    expect(withCaret(afterTyping('i-', 'i—', 2))).toBe('i--|');
});

test('symbol keys wrap or replace the selection, and arrows never split an emoji', () => {
    expect(withCaret(afterKey('a bc', {start: 2, end: 4}, {open: '(', close: ')'}))).toBe('a (bc|)');
    expect(withCaret(afterKey('a bc', {start: 2, end: 4}, {open: ';'}))).toBe('a ;|');
    expect(withCaret(afterArrow('a😀', {start: 3, end: 3}, -1))).toBe('a|😀');
});

test('unfinished code is coloured line by line, with nothing lost', () => {
    const source = `let a = self.if + 1.5; /* one\ntwo */ 'open\nnull // 'x'`;
    const lines = highlight(source);
    expect(lines.map((line) => line.map(({text}) => text).join('')).join('\n')).toBe(source);
    expect(lines.map((line) => line.map(({kind}) => kind).filter((kind) => kind !== 'plain'))).toEqual([
        ['keyword', 'global', 'constant', 'comment'],
        ['comment', 'string'],
        ['constant', 'comment'],
    ]);
});

test('lastError is no undo step, new code clears it, and no code removes the script', () => {
    const scene = sceneWith({objects: [box(1)]});
    const history = createUndoHistory(scene);
    const write = (source) => scene.apply(writeScript(scene, numberedId(1), source, () => numberedId(2)));
    write('a');
    noteLastError(scene, numberedId(2), 'Line 1: a is not defined');
    expect([scriptOf(scene, numberedId(1)).lastError, history.undoCount()]).toEqual(['Line 1: a is not defined', 1]);
    write('b');
    expect(scene.stored(numberedId(2))).toEqual({id: numberedId(2), objectId: numberedId(1), source: 'b'});
    expect(() => write('b'.repeat(65537))).toThrow('A script can be at most 64 KB');
    write('');
    expect([scene.count('scripts'), scene.get(numberedId(1)).scriptId]).toEqual([0, undefined]);
});
