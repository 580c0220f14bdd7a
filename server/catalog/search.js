import {CATALOG_PAGE_SIZE} from '../../src/core/catalog/wire.js';
import {termMatches, termsOf} from '../../src/core/discovery/search.js';

const MOST_NEAR_WORDS = 60;
const TOO_SHORT = /^[a-z0-9]{1,2}$/;

/** A whole word, in any of its English forms, counts for more than a word's start, and the title for more than a tag. */
function finding(words, joiner) {
    // Spelt out for each word, these are worked out once and not for each item.
    const terms = words.map((_, index) => {
        const word = `($1::text[])[${index + 1}]`;
        const whole = `plainto_tsquery('english', ${word})`;
        return {whole, any: `(${whole} || to_tsquery('simple', quote_literal(${word}) || ':*'))`};
    });
    const scores = terms.map(
        ({whole, any}) => `CASE WHEN search @@ ${any} THEN 4 + 2 * (search @@ ${whole})::int + (ts_filter(search, '{a}') @@ ${any})::int ELSE 0 END`,
    );
    return `
        SELECT id, type, title, tags, licence, credit, bytes FROM catalog_items
        WHERE search @@ (${terms.map(({any}) => any).join(joiner)}) AND ($2::text IS NULL OR type = $2)
        ORDER BY ${scores.join(' + ')} DESC, title_words = (SELECT array_to_string($1::text[], ' ')) DESC, added_at DESC, position
        OFFSET $3 LIMIT ${CATALOG_PAGE_SIZE + 1}`;
}

const BROWSE = `
    SELECT id, type, title, tags, licence, credit, bytes FROM catalog_items WHERE $1::text IS NULL OR type = $1
    ORDER BY added_at DESC, position OFFSET $2 LIMIT ${CATALOG_PAGE_SIZE + 1}`;

/** Finds the items that have every word of a query. When there are none, any word will do, also misspelt or inside another. */
export function createSearch({sql}) {
    const find = (words, joiner, ...place) => (words.length > 0 ? sql(finding(words, joiner), [words, ...place]) : []);
    let vocabulary;

    /** Every word of the catalog. It is read again only once a pack has come or gone. */
    async function knownWords() {
        const [{stamp}] = await sql('SELECT concat(count(*), max(added_at)) AS stamp FROM catalog_items');
        if (vocabulary?.stamp !== stamp) {
            const known = await sql(`SELECT DISTINCT unnest(string_to_array(title_words || ' ' || tag_words, ' ')) AS word FROM catalog_items`);
            vocabulary = {stamp, words: known.map(({word}) => word).sort()};
        }
        return vocabulary.words;
    }

    async function wordsNear(terms) {
        const words = await knownWords();
        const near = (term) => (words.includes(term) ? term : words.filter((word) => termMatches(term, word, {loose: true})).slice(0, MOST_NEAR_WORDS));
        return terms.filter((term) => !TOO_SHORT.test(term)).flatMap(near);
    }

    return async ({q, type = null, cursor = 0}) => {
        if (!q.trim()) {
            return sql(BROWSE, [type, cursor]);
        }
        const terms = termsOf(q, {loose: true});
        const first = await find(terms, '&&', type, 0);
        if (first.length === 0) {
            return find(await wordsNear(terms), '||', type, cursor);
        }
        return cursor ? find(terms, '&&', type, cursor) : first;
    };
}
