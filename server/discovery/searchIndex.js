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

/**
 * Finds the published words that a search term stands for. It indexes the vocabulary and not the publications,
 * so a look-up costs the same however many publications use a word.
 */
export function createSearchIndex({sql, sequelize}) {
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

        add(words, transaction) {
            const pairs = words.flatMap((word) => keysOf(word).map((key) => ({key, word})));
            // In one order, so that two publishers can't deadlock.
            return sql(
                'INSERT INTO search_keys SELECT * FROM unnest($1::text[], $2::text[]) ORDER BY 1, 2 ON CONFLICT DO NOTHING',
                [pairs.map(({key}) => key), pairs.map(({word}) => word)],
                transaction,
            );
        },

        /** Forgets the words that no publication has any more. */
        sweep: () =>
            sequelize.transaction(async (transaction) => {
                // A publish under way relies on keys that it found already there.
                await sql('LOCK TABLE search_keys IN SHARE ROW EXCLUSIVE MODE', [], transaction);
                await sql(
                    `WITH used AS MATERIALIZED (SELECT DISTINCT unnest(words) AS word FROM publications WHERE NOT withdrawn)
                     DELETE FROM search_keys k WHERE NOT EXISTS (SELECT FROM used WHERE used.word = k.word)`,
                    [],
                    transaction,
                );
            }),
    };
}
