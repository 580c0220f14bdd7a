// Letters that Unicode doesn't take apart into a base and an accent, and the quotes that phone keyboards curl.
const PLAIN = {ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ', '‘': "'", '’': "'", '“': '"', '”': '"'};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const PUNCTUATION = /[!-/:-@[-`{-~¡«»¿\u2010-\u2027\u3001-\u3011]+/;
const MAX_TERMS = 8;

/** Shorter terms are one typo away from too many words. */
export const TYPO_LENGTH = {word: 4, start: 5};

/** Text without its case and accents. */
export const foldText = (text) =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]|\ufe0f/g, '')
        .replace(UNPLAIN, (letter) => PLAIN[letter]);

const distinct = (words) => [...new Set(words.filter(Boolean))];
const chunksOf = (text) => distinct(foldText(text).split(/\s+/));
const partsOf = (chunks) => distinct(chunks.flatMap((chunk) => chunk.split(PUNCTUATION)));

/** The words by which a listing is found: "low-poly" gives itself, "low" and "poly". */
export function wordsOf({title, tags}) {
    const chunks = chunksOf([title, ...tags].join(' '));
    return distinct([...chunks, ...partsOf(chunks)]);
}

/** The terms of a search, each of which must match. A `loose` search drops punctuation. */
export function termsOf(query, {loose = false} = {}) {
    const chunks = chunksOf(query);
    return (loose ? partsOf(chunks) : chunks).slice(0, MAX_TERMS);
}

/** Whether one wrong, missing, extra or swapped letter stands between a term and a word, or the start of a word. */
function isTypoOf(term, word) {
    const [typed, meant] = [Array.from(term), Array.from(word)];
    if (typed.length < TYPO_LENGTH.word) {
        return false;
    }
    const at = typed.findIndex((letter, index) => letter !== meant[index]);
    const restAgrees = (typedSkip, meantSkip) => {
        const [rest, meantRest] = [typed.slice(at + typedSkip).join(''), meant.slice(at + meantSkip).join('')];
        return typed.length < TYPO_LENGTH.start ? meantRest === rest : meantRest.startsWith(rest);
    };
    const swapped = typed[at] === meant[at + 1] && typed[at + 1] === meant[at];
    return restAgrees(1, 1) || restAgrees(0, 1) || restAgrees(1, 0) || (swapped && restAgrees(2, 2));
}

/** A term matches any part of a word. In a `loose` search it may also hold a typo. */
export const termMatches = (term, word, {loose = false} = {}) => word.includes(term) || (loose && isTypoOf(term, word));

/** Searches a short list as the server searches Discovery: as typed, and loosely when that finds nothing. */
export function searchListings(listings, query) {
    const find = (options) => {
        const terms = termsOf(query, options);
        const matches = (words) => terms.every((term) => words.some((word) => termMatches(term, word, options)));
        return terms.length > 0 ? listings.filter((listing) => matches(wordsOf(listing))) : [];
    };
    if (!query.trim()) {
        return listings;
    }
    const found = find();
    return found.length > 0 ? found : find({loose: true});
}
