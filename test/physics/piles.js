import {createRandom} from '../support/random.js';

const SIZE = 0.4;

/** Where the bodies of a falling pile start, and the four walls that keep it a pile. */
export function pileOf(count, seed) {
    const random = createRandom(seed);
    const across = Math.round(Math.cbrt(count) * 0.85);
    const pitch = SIZE * 1.3;
    const width = across * pitch + SIZE;
    const place = (index) => (index - (across - 1) / 2) * pitch + random.between(-0.05, 0.05);
    const starts = Array.from({length: count}, (_, index) => {
        const layer = Math.floor(index / (across * across));
        const stagger = (layer % 2 ? 0.3 : -0.3) * SIZE;
        return [place(index % across) + stagger, SIZE + layer * pitch, place(Math.floor(index / across) % across) + stagger];
    });
    const walls = [-1, 1].flatMap((side) => [
        {size: [0.4, 8, width], at: [side * (width / 2 + 0.2), 4, 0]},
        {size: [width, 8, 0.4], at: [0, 4, side * (width / 2 + 0.2)]},
    ]);
    return {size: SIZE, starts, walls};
}
