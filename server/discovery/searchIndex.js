import {TYPO_LENGTH, termMatches} from '../../src/core/discovery/search.js';

const KEY_LENGTH = 20;
const MAX_WORDS = 60;

const partKey = (letters) => letters.slice(0, KEY_LENGTH).join('');

/** Two spellings that are one typo apart share their first letters, but for one. No word holds a space, so it marks these keys. */
function typoKeys(word) {
    const head = Array.from(word).slice(0, TYPO_LENGTH.start);
    const shortened = head.length < TYPO_LENGTH.word ? [] : head.map((_, index) => head.toSpliced(index, 1));
    return [head, ...shortened].map((letters) => ` ${letters.join('')}`);
}

/** Any part of a word is the start of one of its endings. */
const keysOf = (word) => [...Array.from(word).map((_, index, letters) => partKey(letters.slice(index))), ...typoKeys(word)];

const ROWS = 'SELECT * FROM unnest($1::text[], $2::text[])';

function columnsOf(words) {
    const rows = words.flatMap((word) => keysOf(word).map((key) => ({key, word})));
    return [rows.map(({key}) => key), rows.map(({word}) => word)];
}

/**
 * Finds the published words that a search term stands for. It indexes the vocabulary and not the publications,
 * so a look-up costs the same however many publications use a word.
 */
export function createSearchIndex({sql}) {
    async function wordsFor(term, {loose}) {
        const rows = await sql(
            `(SELECT word, true AS part FROM search_keys WHERE key >= $1 AND key < $1 || chr(1114111) ORDER BY key LIMIT ${MAX_WORDS + 1})
             UNION ALL SELECT word, false FROM search_keys WHERE key = ANY($2)`,
            [partKey(Array.from(term)), loose ? typoKeys(term) : []],
        );
        const common = rows.filter(({part}) => part).length > MAX_WORDS;
        return {term, common, words: [...new Set(rows.map(({word}) => word))].filter((word) => termMatches(term, word, {loose}))};
    }

    return {
        /** For each term, its `words`; or `common`, when it is part of so many that reading listings in order finds it sooner. */
        expand: (terms, options) => Promise.all(terms.map((term) => wordsFor(term, options))),

        /** Call it last, once the publications are changed. `dropped` words stay while another publication has them. */
        async update({added = [], dropped = []}, transaction) {
            // Otherwise one author could drop a word that another is adding at that moment.
            await sql(`SELECT pg_advisory_xact_lock(hashtext('search_keys'))`, [], transaction);
            const unused = await sql(
                `SELECT word FROM unnest($1::text[]) AS word
                 WHERE NOT EXISTS (SELECT FROM publications WHERE listed AND words @> ARRAY[word])
                    AND NOT EXISTS (SELECT FROM publications WHERE review = 'pending' AND NOT withdrawn AND words @> ARRAY[word])`,
                [dropped.filter((word) => !added.includes(word))],
                transaction,
            );
            await sql(`DELETE FROM search_keys WHERE (key, word) IN (${ROWS})`, columnsOf(unused.map(({word}) => word)), transaction);
            await sql(`INSERT INTO search_keys ${ROWS} ON CONFLICT DO NOTHING`, columnsOf(added), transaction);
        },
    };
}
