const MISSING = /^(|[-–—.?…]+|n\/?a|n\.a\.?|nan|null|none|nil|missing|no data|[-+]?inf(inity)?|#[a-z/0]+[!?]|#n\/a)$/i;
const CURRENCY = '[A-Z]{0,2}[$£¥\\u20A0-\\u20BF]|USD|EUR|GBP|CHF|JPY|CNY|INR|CAD|AUD|NZD|SEK|NOK|DKK|PLN|BRL|MXN|ZAR|Rs\\.?|Rp|kr\\.?';
const UNIT = '[%‰°$£¥\\u20A0-\\u20BFA-Za-z\\u00C0-\\u04FF][°/.A-Za-z\\u00C0-\\u04FF]{0,8}[23]?';
const SPELLING = new RegExp(`^([-+]?) ?(${CURRENCY})? ?([-+]?)([.,]?\\d(?:[\\d.,' ]*\\d)?)\\.?([eE][-+]?\\d+)?(-?)( ?(?:${UNIT}))?$`);
// Most cells, read the quick way. Three decimals could be a group of thousands.
const SIMPLE = /^-?\d{1,15}(?:[.,](?:\d\d?|\d{4,}))?$/;
const POWERS = {2: '²', 3: '³'};

// Groups of two before the last are India's lakh and crore.
const digitsWith = (decimal, group) => new RegExp(`^(\\d*|[1-9]\\d{0,2}([${group}' ])(?:\\d{2,3}\\2)*\\d{3})(?:[${decimal}](\\d+))?$`);
const WITH_POINT = digitsWith('.', ',');
const WITH_COMMA = digitsWith(',', '.');

// Far past any measurement, and small enough that an axis's range can't overflow.
const LARGEST = 1e100;

export const isMissing = (cell) => MISSING.test(cell);

function valueOf(digits, pattern, exponent, negative) {
    const match = pattern.exec(digits);
    const size = match ? Number(`${match[1].replace(/\D/g, '')}.${match[3] ?? 0}${exponent}`) : NaN;
    return size <= LARGEST ? (negative ? 0 - size : size) : undefined;
}

/**
 * Reads a number as people write it. `point` is its value if the decimal mark is a point, and `comma` if it is a comma;
 * a reading that is impossible is undefined. So "1,234" has two values, and "1,5" only one.
 * @returns {{point?: number, comma?: number, prefix: string, suffix: string} | null}
 */
export function readNumber(cell) {
    if (SIMPLE.test(cell)) {
        const value = Number(cell.replace(',', '.')) + 0;
        return {point: cell.includes(',') ? undefined : value, comma: cell.includes('.') ? undefined : value, prefix: '', suffix: ''};
    }
    const plain = /^[ -~]*$/.test(cell) ? cell : cell.normalize('NFKC').replace(/[−–]/g, '-').replace(/’/g, "'");
    const match = SPELLING.exec(plain.replace(/^([^\d(]*)\(([^()]*\d[^()]*)\)/, '-$1$2'));
    if (!match) {
        return null;
    }
    const [, before, prefix = '', inner, digits, exponent = '', after, suffix = ''] = match;
    const sign = before + inner + after;
    const point = valueOf(digits, WITH_POINT, exponent, sign === '-');
    const comma = valueOf(digits, WITH_COMMA, exponent, sign === '-');
    if (sign.length > 1 || (point === undefined && comma === undefined)) {
        return null;
    }
    return {point, comma, prefix, suffix: suffix.trim().replace(/[23]$/, (power) => POWERS[power])};
}

/** The decimal mark that a reading proves, if it proves one. */
export function markProvenBy({point, comma}) {
    if (comma === undefined) {
        return 'point';
    }
    return point === undefined ? 'comma' : undefined;
}
