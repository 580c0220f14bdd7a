import {formatBytes, formatCount, readTypedNumber} from '../numbers.js';

const position = {label: 'Position', min: -10000, max: 10000, unit: 'm'};
const speed = {label: 'Speed', min: 0.25, max: 4, unit: '×'};

test.each([
    ['1,5', 1.5],
    [' 1.5 m ', 1.5],
    ['−2', -2],
    [',5', 0.5],
    ['0,125', 0.125],
    ['1 000', 1000],
    ['３', 3],
])('"%s" is %s', (typed, number) => expect(readTypedNumber(typed, position)).toBe(number));

test.each(['', ' ', 'far', '1e3', 'NaN', 'Infinity', '1.2.3', '10001', '5 cm', '0x10'])('"%s" says what is allowed', (typed) => {
    expect(() => readTypedNumber(typed, position)).toThrow('Position must be from -10000 to 10000 m');
});

test('a comma before three digits is asked about only when both readings are allowed', () => {
    expect(() => readTypedNumber('1,500', position)).toThrow('Type 1500 or 1.500');
    expect(readTypedNumber('1,500', speed)).toBe(1.5);
});

test('sizes and counts are written for people', () => {
    expect([900, 13212058, 3 * 2 ** 30].map(formatBytes)).toEqual(['1 KB', '12.6 MB', '3 GB']);
    expect([12, 2412, 1000000].map(formatCount)).toEqual(['12', '2,412', '1,000,000']);
});
