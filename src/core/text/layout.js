import {fontWith, linesOf} from './fonts.js';

const LINE_HEIGHT = 1.25;
export const CAP_HEIGHT = 0.72;

export const ALIGN_SHARES = {left: 0, center: 0.5, right: 1};

/** One line's glyphs (`{glyph, font, x}`) and width, in ems. A character that no font has is drawn as the first font's empty box. */
export function layOutLine(fonts, characters) {
    const glyphs = [];
    let x = 0;
    for (const character of characters) {
        const font = fontWith(fonts, character) ?? fonts[0];
        const glyph = font.charToGlyph(character);
        const before = glyphs[glyphs.length - 1];
        x += before?.font === font ? font.getKerningValue(before.glyph, glyph) / font.unitsPerEm : 0;
        glyphs.push({glyph, font, x, y: 0});
        x += glyph.advanceWidth / font.unitsPerEm;
    }
    return {glyphs, width: x};
}

/** The glyphs of a text of several lines, in ems, with the whole block centred on the origin. */
export function layOutText(fonts, content, align) {
    const lines = linesOf(content).map((characters) => layOutLine(fonts, characters));
    const widest = Math.max(...lines.map(({width}) => width));
    const firstBaseline = ((lines.length - 1) * LINE_HEIGHT - CAP_HEIGHT) / 2;
    return lines.flatMap(({glyphs, width}, row) =>
        glyphs.map((placed) => ({...placed, x: placed.x + (widest - width) * ALIGN_SHARES[align] - widest / 2, y: firstBaseline - row * LINE_HEIGHT})),
    );
}
