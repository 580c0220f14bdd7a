import {wrapText} from '../wrapText';

test.each([
    ['Earth, our home planet', ['Earth, our', 'home', 'planet']],
    ['One\r\n\r\nTwo', ['One', 'Two']],
    ['地球は私たちの住む惑星です', ['地球は私たちの住む惑', '星です']],
])('%j fits in lines of ten letters', (text, lines) => {
    expect(wrapText(text, (line) => line.length <= 10)).toEqual(lines);
});
