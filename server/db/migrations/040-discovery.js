export const up = ({sql}) =>
    sql(`
        CREATE TABLE publications (
            id uuid PRIMARY KEY,
            position bigserial NOT NULL,
            owner_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
            scene_id uuid NOT NULL,
            scene_version integer NOT NULL,
            snapshot_key uuid NOT NULL,
            title text NOT NULL,
            description text NOT NULL,
            tags text[] COLLATE "C" NOT NULL,
            search_text text COLLATE "C" NOT NULL,
            words text[] COLLATE "C" NOT NULL GENERATED ALWAYS AS (string_to_array(search_text, ' ')) STORED,
            visibility text NOT NULL CHECK (visibility IN ('public', 'link')),
            allow_remix boolean NOT NULL DEFAULT true,
            remixed_from jsonb,
            object_count integer NOT NULL,
            collect_count integer NOT NULL DEFAULT 0,
            withdrawn boolean NOT NULL DEFAULT false,
            review text CHECK (review IN ('pending', 'removed')),
            status text NOT NULL GENERATED ALWAYS AS (
                CASE WHEN withdrawn OR review = 'removed' THEN 'removed' WHEN review = 'pending' THEN 'hidden' ELSE 'live' END
            ) STORED,
            listed boolean NOT NULL GENERATED ALWAYS AS (visibility = 'public' AND NOT withdrawn AND review IS NULL) STORED,
            created_at timestamptz NOT NULL DEFAULT now(),
            published_at timestamptz NOT NULL DEFAULT now(),
            UNIQUE (scene_id, owner_id)
        );
        -- These two hold all that a page is chosen by, so a search can run down them without reading the table.
        CREATE INDEX publications_newest ON publications (position) INCLUDE (id, owner_id, search_text) WHERE listed;
        CREATE INDEX publications_most_collected ON publications (collect_count, position) INCLUDE (id, owner_id, search_text) WHERE listed;
        CREATE INDEX publications_by_author ON publications (owner_id, position);
        CREATE INDEX publications_by_word ON publications USING gin (words) WITH (fastupdate = off) WHERE listed;
        CREATE INDEX publications_by_tag ON publications USING gin (tags) WITH (fastupdate = off) WHERE listed;
        CREATE INDEX publications_in_review ON publications (position) WHERE review = 'pending';
        ALTER TABLE publications ALTER words SET STATISTICS 500;

        CREATE TABLE search_keys (key text COLLATE "C", word text COLLATE "C", PRIMARY KEY (key, word));

        CREATE TABLE publication_snapshots (
            publication_id uuid PRIMARY KEY REFERENCES publications ON DELETE CASCADE,
            gzipped bytea NOT NULL,
            cover_bytes integer NOT NULL
        );
        ALTER TABLE publication_snapshots ALTER gzipped SET STORAGE EXTERNAL;

        CREATE TABLE publication_assets (
            publication_id uuid REFERENCES publication_snapshots ON DELETE CASCADE,
            owner_id uuid NOT NULL,
            asset_id uuid,
            PRIMARY KEY (publication_id, asset_id)
        );
        CREATE INDEX publication_assets_by_owner ON publication_assets (owner_id, asset_id);

        -- No key to publications: a collector still sees "No longer available" once the author's account is gone.
        CREATE TABLE collections (
            user_id uuid REFERENCES users (id) ON DELETE CASCADE,
            publication_id uuid,
            position bigserial NOT NULL,
            added_at timestamptz NOT NULL DEFAULT now(),
            PRIMARY KEY (user_id, publication_id)
        );
        CREATE INDEX collections_newest ON collections (user_id, position);

        CREATE TABLE collect_changes (
            publication_id uuid NOT NULL,
            delta integer NOT NULL,
            xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
            changed_at timestamptz NOT NULL DEFAULT now()
        );
        CREATE INDEX collect_changes_by_xid ON collect_changes (xid);

        -- A trigger, so that the rows which go with a deleted account are counted too.
        CREATE FUNCTION count_collect() RETURNS trigger LANGUAGE plpgsql AS '
            DECLARE
                target uuid := coalesce(NEW.publication_id, OLD.publication_id);
                step integer := CASE TG_OP WHEN ''INSERT'' THEN 1 ELSE -1 END;
            BEGIN
                UPDATE publications SET collect_count = collect_count + step WHERE id = target;
                INSERT INTO collect_changes (publication_id, delta) VALUES (target, step);
                RETURN NULL;
            END';
        CREATE TRIGGER count_collect AFTER INSERT OR DELETE ON collections FOR EACH ROW EXECUTE FUNCTION count_collect();

        CREATE TABLE reports (
            id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
            publication_id uuid NOT NULL REFERENCES publications ON DELETE CASCADE,
            reporter_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
            reason text NOT NULL CHECK (reason IN ('spam', 'offensive', 'copyright', 'other')),
            created_at timestamptz NOT NULL DEFAULT now(),
            reviewed_at timestamptz,
            UNIQUE (publication_id, reporter_id)
        );
        CREATE INDEX reports_by_reporter ON reports (reporter_id);
        CREATE INDEX reports_open ON reports (publication_id) WHERE reviewed_at IS NULL;

        CREATE TABLE blocks (
            user_id uuid REFERENCES users (id) ON DELETE CASCADE,
            author_id uuid REFERENCES users (id) ON DELETE CASCADE,
            PRIMARY KEY (user_id, author_id)
        );
        CREATE INDEX blocks_by_author ON blocks (author_id);
    `);
