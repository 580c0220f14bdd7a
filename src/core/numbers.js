import {AppError} from './errors.js';
import {numberField, parseInput} from './fields.js';
import {KB, MB} from './limits.js';

/** Reads a number as people type it ("1,5", "−2", "3 kg") and holds it to a range of `{label, min, max, unit?}`. */
export function readTypedNumber(typed, range) {
    const text = typed
        .normalize('NFKC')
        .toLowerCase()
        .replace((range.unit ?? '').toLowerCase(), '')
        .replace(/\s/g, '')
        .replace(/^[−–]/, '-');
    const asThousands = Number(text.replace(',', ''));
    if (/^[-+]?[1-9]\d{0,2},\d{3}$/.test(text) && asThousands >= range.min && asThousands <= range.max) {
        throw new AppError('invalid', `"${text}" can be read in two ways. Type ${asThousands} or ${text.replace(',', '.')}`);
    }
    return parseInput(numberField(range), /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN);
}

/** At most `digits` decimals, without trailing zeros. */
export const formatNumber = (value, digits = 2) => String(Number(value.toFixed(digits)));

export const withUnit = (text, unit) => (unit ? `${text}${/^\w/.test(unit) ? ' ' : ''}${unit}` : text);

export function formatBytes(bytes) {
    if (bytes < MB) {
        return `${Math.ceil(bytes / KB)} KB`;
    }
    return bytes < KB * MB ? `${formatNumber(bytes / MB, 1)} MB` : `${formatNumber(bytes / KB / MB, 1)} GB`;
}

/** 12345 as "12,345". */
export const formatCount = (count) => String(Math.round(count)).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 stroke", "2 strokes". */
export const countOf = (count, noun, plural = `${noun}s`) => `${formatCount(count)} ${count === 1 ? noun : plural}`;
