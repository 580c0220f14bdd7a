import {parse} from 'opentype.js/dist/opentype.mjs';

/** The bundled fonts, by the name that a text object stores. */
export const FONT_LABELS = {inter: 'Sans', literata: 'Serif', comfortaa: 'Rounded', oswald: 'Poster', pacifico: 'Script', robotoMono: 'Mono'};

export const DEFAULT_FONT = 'inter';

/** Glyphs are read only when they are used. */
export const parseFont = (bytes) => parse(bytes.slice().buffer, {lowMemory: true});

// Joiners, direction marks and variation selectors have no shape of their own.
const INVISIBLE = /[\u00AD\u200B-\u200F\u2060\uFEFF]|[\uFE00-\uFE0F]/g;

/** The lines of a text as lists of characters, with accents joined to their letters. */
export const linesOf = (content) =>
    content
        .normalize('NFC')
        .replace(INVISIBLE, '')
        .split(/\r\n|[\n\r\u2028\u2029]/)
        .map((line) => Array.from(line.replace(/\s/g, ' ')));

/** The first of `fonts` that has a character. */
export const fontWith = (fonts, character) => fonts.find((font) => font.charToGlyphIndex(character) > 0);

/** The characters of a text that none of `fonts` has. */
export const missingCharacters = (fonts, content) => [...new Set(linesOf(content).flat())].filter((character) => !fontWith(fonts, character));
