// A cursor below `first_tick` was given out before the database was restored from a backup.
export const up = ({sql}) => sql('ALTER TABLE scene_clocks ADD first_tick bigint NOT NULL DEFAULT 0');
