import {CATALOG_PAGE_SIZE} from '../../src/core/catalog/wire.js';
import {termMatches, termsOf} from '../../src/core/discovery/search.js';

const MOST_NEAR_WORDS = 60;
const TOO_SHORT = /^[a-z0-9]{1,2}$/;

// A whole word, in any of its English forms, counts for more than a word's start, and the title for more than a tag.
const FIND = `
    WITH term AS (
        SELECT plainto_tsquery('english', word) AS whole, to_tsquery('simple', quote_literal(word) || ':*') AS start FROM unnest($1::text[]) word
    )
    SELECT id, type, title, tags, licence, credit, bytes FROM catalog_items, ts_filter(search, '{a}') named
    WHERE search @@ (SELECT string_agg('(' || (whole || start)::text || ')', $2)::tsquery FROM term WHERE numnode(start) > 0)
        AND ($3::text IS NULL OR type = $3)
    ORDER BY
        (SELECT sum(4 * (search @@ (whole || start))::int + 2 * (search @@ whole)::int + (named @@ (whole || start))::int) FROM term) DESC,
        title_words = array_to_string($1::text[], ' ') DESC, added_at DESC, position
    OFFSET $4 LIMIT ${CATALOG_PAGE_SIZE + 1}`;

const BROWSE = `
    SELECT id, type, title, tags, licence, credit, bytes FROM catalog_items WHERE $1::text IS NULL OR type = $1
    ORDER BY added_at DESC, position OFFSET $2 LIMIT ${CATALOG_PAGE_SIZE + 1}`;

/** Finds the items that have every word of a query. When there are none, any word will do, also misspelt or inside another. */
export function createSearch({sql}) {
    async function wordsNear(terms) {
        const known = await sql(`SELECT DISTINCT unnest(string_to_array(title_words || ' ' || tag_words, ' ')) AS word FROM catalog_items`);
        const words = known.map(({word}) => word).sort();
        const near = (term) => (words.includes(term) ? term : words.filter((word) => termMatches(term, word, {loose: true})).slice(0, MOST_NEAR_WORDS));
        return terms.filter((term) => !TOO_SHORT.test(term)).flatMap(near);
    }

    return async ({q, type = null, cursor = 0}) => {
        if (!q.trim()) {
            return sql(BROWSE, [type, cursor]);
        }
        const terms = termsOf(q, {loose: true});
        const first = await sql(FIND, [terms, '&', type, 0]);
        if (first.length === 0) {
            return sql(FIND, [await wordsNear(terms), '|', type, cursor]);
        }
        return cursor ? sql(FIND, [terms, '&', type, cursor]) : first;
    };
}
