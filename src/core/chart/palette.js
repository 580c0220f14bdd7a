/** Any two stay apart for readers who lack red, green or blue cones; the palette's test measures that. */
export const SERIES_COLORS = ['#138A83', '#86DCC8', '#F6B234', '#C4461C', '#82A0FF', '#6B3FA0', '#F7E9A8', '#802A3C'];

/** A chart brings its own board and plate for its words to stand on, so they can be read on any backdrop. */
export const FRAME_COLORS = {
    light: {board: '#FFFFFF', plate: '#EDE9DF', rule: '#CFCBC0', ink: '#1B2226', muted: '#4A5356'},
    dark: {board: '#151E29', plate: '#24364A', rule: '#41546A', ink: '#EDF2F5', muted: '#B9C6D2'},
};
