export const up = ({sql}) =>
    sql(`
        CREATE TABLE catalog_items (
            id uuid PRIMARY KEY,
            pack text NOT NULL,
            position integer NOT NULL,
            added_at timestamptz NOT NULL DEFAULT now(),
            type text NOT NULL CHECK (type IN ('model', 'gif', 'video')),
            title text NOT NULL,
            tags text[] NOT NULL,
            licence text NOT NULL,
            credit text NOT NULL,
            storage_key text NOT NULL,
            file_type text NOT NULL,
            bytes integer NOT NULL,
            title_words text NOT NULL,
            tag_words text NOT NULL,
            search tsvector NOT NULL GENERATED ALWAYS AS (
                setweight(to_tsvector('english', title_words) || to_tsvector('simple', title_words), 'A') ||
                setweight(to_tsvector('english', tag_words) || to_tsvector('simple', tag_words), 'B')
            ) STORED
        );
        CREATE INDEX catalog_items_search ON catalog_items USING gin (search);
        CREATE INDEX catalog_items_order ON catalog_items (added_at DESC, position);
    `);
