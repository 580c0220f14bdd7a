import {Paths} from 'expo-file-system';
import {diskFull} from 'core/errors';
import {MB} from 'core/limits';

const NEXT_TO_NOTHING = 10 * MB;

/** Each library words a full disk in its own way, and iOS in the user's language, so a failed write is judged by the space left. */
export const explainIfFull = (error) => (Paths.availableDiskSpace < NEXT_TO_NOTHING ? diskFull(error) : error);
