import sharp from 'sharp';

const near = (a, b, tolerance) => a.every((level, channel) => Math.abs(level - b[channel]) <= tolerance);

/**
 * Decodes a picture, such as a screenshot, for questions about its colours. A colour is `[r, g, b]`, and a box
 * `{x, y, width, height}`, by default the whole picture.
 */
export async function readPixels(bytes) {
    const {data, info} = await sharp(bytes).flatten({background: 'white'}).toColourspace('srgb').raw().toBuffer({resolveWithObject: true});
    const whole = {x: 0, y: 0, width: info.width, height: info.height};

    function at({x, y}) {
        const start = (Math.floor(y) * info.width + Math.floor(x)) * 3;
        return [data[start], data[start + 1], data[start + 2]];
    }

    function visit(box, visitor) {
        let visited = 0;
        for (let y = Math.max(0, Math.floor(box.y)); y < Math.min(info.height, box.y + box.height); y++) {
            for (let x = Math.max(0, Math.floor(box.x)); x < Math.min(info.width, box.x + box.width); x++) {
                visitor(at({x, y}), {x, y});
                visited += 1;
            }
        }
        return visited;
    }

    /** The pixels that `wanted` (a colour, or a function of one) accepts: their `count`, `share` of the box and middle `x, y`. */
    function find(wanted, box = whole) {
        const accepts = Array.isArray(wanted) ? (colour) => near(colour, wanted, 40) : wanted;
        const sum = {count: 0, x: 0, y: 0};
        const total = visit(box, (colour, point) => {
            if (accepts(colour, point)) {
                sum.count += 1;
                sum.x += point.x;
                sum.y += point.y;
            }
        });
        return {count: sum.count, share: sum.count / total, x: sum.x / sum.count, y: sum.y / sum.count};
    }

    return {
        width: info.width,
        height: info.height,
        at,
        find,
        mean(box = whole) {
            const sums = [0, 0, 0];
            const total = visit(box, (colour) => colour.forEach((level, channel) => (sums[channel] += level)));
            return sums.map((sum) => sum / total);
        },
        /** The share of pixels, 0 to 1, that differ visibly from another picture's. */
        differenceFrom: (other, box) => find((colour, point) => !near(colour, other.at(point), 12), box).share,
    };
}
