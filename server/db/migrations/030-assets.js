export const up = ({sql}) =>
    sql(`
        CREATE TABLE assets (
            owner_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
            id uuid NOT NULL,
            type text NOT NULL,
            storage_key text NOT NULL UNIQUE,
            bytes integer NOT NULL,
            sha256 text NOT NULL,
            source_url text,
            state text NOT NULL CHECK (state IN ('pending', 'ready', 'failed')),
            attempts integer NOT NULL DEFAULT 0,
            display_file text,
            display jsonb,
            has_poster boolean NOT NULL DEFAULT false,
            wanted_at timestamptz NOT NULL DEFAULT now(),
            PRIMARY KEY (owner_id, id)
        );
        CREATE INDEX assets_pending ON assets (wanted_at) WHERE state = 'pending';
    `);
