export const up = ({sql}) =>
    sql(`
        CREATE TABLE sessions (
            id uuid PRIMARY KEY,
            code text NOT NULL UNIQUE,
            host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            scene_id uuid NOT NULL REFERENCES scenes ON DELETE CASCADE,
            seq integer NOT NULL DEFAULT 0,
            first_version integer NOT NULL,
            version integer NOT NULL,
            ending text,
            created_at timestamptz NOT NULL,
            expires_at timestamptz NOT NULL
        );
        CREATE UNIQUE INDEX sessions_open ON sessions (scene_id) WHERE ending IS NULL;
        CREATE INDEX ON sessions (scene_id);
        CREATE INDEX ON sessions (host_id);

        CREATE TABLE session_members (
            session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            role text NOT NULL,
            color integer NOT NULL,
            PRIMARY KEY (session_id, user_id)
        );
        CREATE INDEX ON session_members (user_id);

        CREATE TABLE session_seats (
            id uuid PRIMARY KEY,
            session_id uuid NOT NULL,
            user_id uuid NOT NULL,
            client_id uuid NOT NULL,
            device_id uuid NOT NULL,
            socket_id uuid,
            process_id uuid NOT NULL,
            last_change integer NOT NULL DEFAULT 0,
            last_refusal text,
            seen_at timestamptz NOT NULL,
            UNIQUE (session_id, user_id, client_id),
            FOREIGN KEY (session_id, user_id) REFERENCES session_members ON DELETE CASCADE
        );
        CREATE INDEX ON session_seats (socket_id);
        CREATE INDEX ON session_seats (user_id);

        CREATE TABLE session_events (
            session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
            seq integer NOT NULL,
            after_seq integer NOT NULL,
            body text NOT NULL,
            created_at timestamptz NOT NULL DEFAULT now(),
            PRIMARY KEY (session_id, seq)
        );
    `);
