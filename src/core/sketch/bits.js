const zigzag = (value) => (value < 0 ? -2 * value - 1 : 2 * value);

const bitLength = (value) => 32 - Math.clz32(value);

/** The Exp-Golomb order that suits some whole numbers: about their typical length in bits. */
export function orderFor(values) {
    const bits = values.reduce((sum, value) => sum + bitLength(zigzag(value)), 0);
    return Math.floor(bits / values.length);
}

/** Writes bits, the highest first. */
export function createBitWriter() {
    const bytes = [];
    let free = 0;

    function write(value, length) {
        let left = length;
        while (left > 0) {
            if (free === 0) {
                bytes.push(0);
                free = 8;
            }
            const taken = left < free ? left : free;
            left -= taken;
            free -= taken;
            bytes[bytes.length - 1] |= ((value >>> left) & ((1 << taken) - 1)) << free;
        }
    }

    return {
        write,
        /** A signed Exp-Golomb code: small numbers are short, and an outlier costs only twice its length. */
        writeSigned(value, order) {
            const code = zigzag(value) + (1 << order);
            const length = bitLength(code);
            write(0, length - 1 - order);
            write(code, length);
        },
        bytes: () => Uint8Array.from(bytes),
    };
}

/** Reads what createBitWriter wrote. Throws a RangeError past the end. */
export function createBitReader(bytes) {
    const end = bytes.length * 8;
    let at = 0;

    function read(length) {
        if (at + length > end || length > 31) {
            throw new RangeError('The bits end too soon');
        }
        let value = 0;
        let left = length;
        while (left > 0) {
            const unread = 8 - (at & 7);
            const taken = left < unread ? left : unread;
            value = (value << taken) | ((bytes[at >> 3] >> (unread - taken)) & ((1 << taken) - 1));
            at += taken;
            left -= taken;
        }
        return value;
    }

    return {
        read,
        readSigned(order) {
            const start = at;
            while (at < end && (bytes[at >> 3] & (128 >> (at & 7))) === 0) {
                at += 1;
            }
            const code = read(at - start + order + 1) - (1 << order);
            return code & 1 ? -(code + 1) / 2 : code / 2;
        },
        bitsLeft: () => end - at,
    };
}
