const {clz32} = Math;

const zigzag = (value) => (value < 0 ? -2 * value - 1 : 2 * value);

const bitLength = (value) => 32 - clz32(value);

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
    const words = new Int32Array((bytes.length >> 2) + 3);
    for (let byte = 0, count = bytes.length; byte < count; byte += 4) {
        words[byte >> 2] = (bytes[byte] << 24) | (bytes[byte + 1] << 16) | (bytes[byte + 2] << 8) | bytes[byte + 3];
    }
    let at = 0;

    // A shift uses only the low five bits of its count.
    const next32 = () => (words[at >> 5] << at) | ((words[(at >> 5) + 1] >>> 1) >>> ~at);

    function read(length) {
        if (at + length > end || length > 31) {
            throw new RangeError('The bits end too soon');
        }
        const value = next32() >>> (32 - length);
        at += length;
        return value;
    }

    return {
        read,
        readSigned(order) {
            const ahead = next32();
            const zeros = clz32(ahead);
            const length = 2 * zeros + order + 1;
            let code = -(1 << order);
            if (length < 32 && at + length <= end) {
                code += ahead >>> (32 - length);
                at += length;
            } else {
                at += zeros;
                code += read(length - zeros);
            }
            return code & 1 ? -(code + 1) / 2 : code / 2;
        },
        bitsLeft: () => end - at,
    };
}
