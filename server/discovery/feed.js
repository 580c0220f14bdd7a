import {termsOf} from '../../src/core/discovery/search.js';
import {LISTING} from './listings.js';
import {PAGE_LIMIT, readCursor, toPage} from './paging.js';

const TAG_SAMPLE = 500;
const POPULAR_TAGS = 12;

// In every query here, $1 is the reader.
const SHOWN = 'p.listed AND p.owner_id <> ALL (ARRAY(SELECT author_id FROM blocks WHERE user_id = $1))';

const newestPage = (where, after, bind) => `
    SELECT ${LISTING} FROM (
        SELECT id FROM publications p WHERE ${where} ${after ? `AND position < ${bind(after.position)}` : ''}
        ORDER BY position DESC LIMIT ${PAGE_LIMIT}
    ) page JOIN publications p USING (id) ORDER BY position DESC`;

const firstCollectedPage = (where) => `
    SELECT ${LISTING}, collect_count AS count, pg_current_snapshot()::text AS seen FROM (
        SELECT id FROM publications p WHERE ${where} ORDER BY collect_count DESC, position DESC LIMIT ${PAGE_LIMIT}
    ) page JOIN publications p USING (id) ORDER BY collect_count DESC, position DESC`;

/**
 * Later pages keep the order that the first one saw, or a publication whose count moved past the cursor would repeat or
 * be missed. The cursor holds that page's transaction snapshot, and the collects which it couldn't see are taken off again.
 */
function laterCollectedPage(where, after, bind) {
    const seen = `${bind(after.seen ?? null)}::pg_snapshot`;
    const place = `(${bind(after.count ?? null)}::integer, ${bind(after.position)}::bigint)`;
    return `
        WITH moved AS (
            SELECT publication_id AS id, sum(delta)::integer AS delta FROM collect_changes
            WHERE xid >= pg_snapshot_xmin(${seen}) AND xid < pg_snapshot_xmax(pg_current_snapshot()) AND NOT pg_visible_in_snapshot(xid, ${seen})
            GROUP BY publication_id
        )
        SELECT ${LISTING}, count FROM (
            (SELECT id, position, collect_count AS count FROM publications p
             WHERE ${where} AND (collect_count, position) < ${place} AND id NOT IN (SELECT id FROM moved)
             ORDER BY collect_count DESC, position DESC LIMIT ${PAGE_LIMIT})
            UNION ALL
            SELECT p.id, position, collect_count - delta FROM moved, LATERAL (SELECT * FROM publications WHERE id = moved.id LIMIT 1) p
            WHERE ${where} AND (collect_count - delta, position) < ${place}
            ORDER BY count DESC, position DESC LIMIT ${PAGE_LIMIT}
        ) page JOIN publications p USING (id) ORDER BY count DESC, p.position DESC`;
}

export function createFeed({sql}, {listings, searchIndex}) {
    async function find(userId, {sort, q, tag, authorId}, after, loose) {
        const params = [userId];
        const bind = (value) => `$${params.push(value)}`;
        const terms = await searchIndex.expand(termsOf(q, {loose}), {loose});
        if (q && (terms.length === 0 || terms.some(({common, words}) => !common && words.length === 0))) {
            return [];
        }
        const conditions = [
            SHOWN,
            tag && `p.tags @> ${bind([tag])}::text[]`,
            authorId && `p.owner_id = ${bind(authorId)}`,
            // The text is the cheaper test of a row, and the words are what the index can look up.
            ...terms.map(({term, common}) => (common || !loose) && `strpos(p.search_text, ${bind(term)}) > 0`),
            ...terms.map(({words, common}) => !common && `p.words && ${bind(words)}::text[]`),
        ];
        const pageQuery = sort === 'newest' ? newestPage : after ? laterCollectedPage : firstCollectedPage;
        return sql(pageQuery(conditions.filter(Boolean).join(' AND '), after, bind), params);
    }

    return {
        /** A search is tried as typed, and forgives a typo only when that finds nothing. */
        async page(userId, query) {
            const after = readCursor(query.cursor);
            let loose = after?.loose;
            let rows = await find(userId, query, after, loose);
            if (rows.length === 0 && query.q && !after) {
                loose = true;
                rows = await find(userId, query, after, loose);
            }
            return toPage(rows, listings.toJson, ({position, count, seen = after?.seen}) => ({position, count, seen, loose}));
        },

        /** The tags that most authors use, among the newest and the most collected publications. */
        popularTags: (userId) =>
            sql(
                `SELECT tag FROM (
                    (SELECT id, owner_id, tags FROM publications p WHERE ${SHOWN} ORDER BY position DESC LIMIT ${TAG_SAMPLE})
                    UNION
                    (SELECT id, owner_id, tags FROM publications p WHERE ${SHOWN} ORDER BY collect_count DESC, position DESC LIMIT ${TAG_SAMPLE})
                 ) sample, unnest(tags) AS tag
                 GROUP BY tag ORDER BY count(DISTINCT owner_id) DESC, count(*) DESC, tag LIMIT ${POPULAR_TAGS}`,
                [userId],
            ).then((rows) => rows.map(({tag}) => tag)),
    };
}
