export const up = ({sql}) =>
    sql(`
        CREATE TABLE scenes (
            id uuid PRIMARY KEY,
            owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            title text NOT NULL DEFAULT '',
            version integer NOT NULL DEFAULT 0,
            oldest_version integer NOT NULL DEFAULT 1,
            deleted boolean NOT NULL DEFAULT false,
            object_count integer NOT NULL DEFAULT 0,
            point_count integer NOT NULL DEFAULT 0,
            record_bytes integer NOT NULL DEFAULT 0,
            thumbnail_key text,
            thumbnail_bytes integer NOT NULL DEFAULT 0,
            tick bigint NOT NULL DEFAULT 0,
            updated_by json,
            created_at timestamptz NOT NULL DEFAULT now(),
            updated_at timestamptz NOT NULL DEFAULT now()
        );
        CREATE INDEX scenes_by_tick ON scenes (owner_id, tick);

        -- A cursor below first_tick was given out before the database was restored from a backup.
        CREATE TABLE scene_clocks (
            owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
            tick bigint NOT NULL DEFAULT 0,
            first_tick bigint NOT NULL DEFAULT 0,
            stored_bytes bigint NOT NULL DEFAULT 0
        );

        -- A row holds from one version until, and not including, another. Its body is text, because jsonb would reorder it.
        CREATE TABLE scene_records (
            scene_id uuid NOT NULL REFERENCES scenes ON DELETE CASCADE,
            id text NOT NULL,
            from_version integer NOT NULL,
            until_version integer,
            collection text NOT NULL,
            holder_id text,
            asset_id uuid,
            body text NOT NULL,
            PRIMARY KEY (scene_id, from_version, id)
        );
        CREATE UNIQUE INDEX scene_records_present ON scene_records (scene_id, id) WHERE until_version IS NULL;
        CREATE INDEX scene_records_ended ON scene_records (scene_id, until_version) WHERE until_version IS NOT NULL;
        CREATE INDEX scene_records_held ON scene_records (scene_id, holder_id) WHERE until_version IS NULL AND holder_id IS NOT NULL;
        CREATE INDEX scene_records_assets ON scene_records (scene_id, until_version) INCLUDE (asset_id) WHERE asset_id IS NOT NULL;

        CREATE TABLE scene_versions (
            scene_id uuid NOT NULL REFERENCES scenes ON DELETE CASCADE,
            version integer NOT NULL,
            save_id uuid,
            digest text,
            cause text,
            device json,
            changes json NOT NULL,
            object_count integer NOT NULL,
            listed boolean NOT NULL DEFAULT true,
            created_at timestamptz NOT NULL DEFAULT now(),
            PRIMARY KEY (scene_id, version),
            UNIQUE (scene_id, save_id)
        );

        CREATE TABLE scene_sides (
            scene_id uuid NOT NULL REFERENCES scenes ON DELETE CASCADE,
            id uuid NOT NULL,
            version integer NOT NULL,
            device json,
            changes json NOT NULL,
            object_count integer NOT NULL,
            asset_ids uuid[] NOT NULL,
            body text NOT NULL,
            created_at timestamptz NOT NULL DEFAULT now(),
            PRIMARY KEY (scene_id, id)
        );
    `);
