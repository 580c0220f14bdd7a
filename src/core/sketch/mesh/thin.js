// Each further point in a run is checked against all before it, so runs are kept short.
const LONGEST_RUN = 10;

/**
 * Which of a line's points, from `first` to `last`, it needs for its surface to stay within about `tolerance` of where it is.
 * Its radius at each is `radius` times that point's width.
 * @returns {number[]} their numbers
 */
export function neededPoints({positions, widths}, {radius, tolerance, first = 0, last = widths.length - 1}) {
    const needed = last < first ? [] : [first];
    const limit = tolerance * tolerance;
    for (let from = +first, count = 1; from < last; count++) {
        const x = +positions[3 * from];
        const y = +positions[3 * from + 1];
        const z = +positions[3 * from + 2];
        const width = +widths[from];
        let to = from + 1;
        for (let fits = true; fits && to < last && to - from < LONGEST_RUN; to += fits ? 1 : 0) {
            const cx = positions[3 * to + 3] - x;
            const cy = positions[3 * to + 4] - y;
            const cz = positions[3 * to + 5] - z;
            const widening = widths[to + 1] - width;
            const chord = cx * cx + cy * cy + cz * cz;
            for (let index = to, later = 1; fits && index > from; index--) {
                const px = positions[3 * index] - x;
                const py = positions[3 * index + 1] - y;
                const pz = positions[3 * index + 2] - z;
                const share = (px * cx + py * cy + pz * cz) / chord;
                const swell = (widths[index] - width - widening * share) * radius;
                // A line that doubles back keeps its turning point.
                fits = share >= 0 && share <= later && px * px + py * py + pz * pz - share * share * chord + swell * swell <= limit;
                later = share;
            }
        }
        needed[count] = from = to;
    }
    return needed;
}
