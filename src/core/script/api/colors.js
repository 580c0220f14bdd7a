import {Color, SRGBColorSpace} from 'three';
import {colorField} from '../../fields.js';
import {wrongValue} from '../runtime/errors.js';

const LONGEST_COLOR = 100;
const NUMBER = String.raw`\s*(-?\d+(?:\.\d+)?(?:e-\d+)?)(?:%|deg)?\s*`;
const MIXED = new RegExp(`^(rgb|hsl)\\(${NUMBER}[, ]${NUMBER}[, ]${NUMBER}\\)$`);
const NAMES = new Map(Object.entries(Color.NAMES));

const hexOf = (rgb) => `#${rgb.toString(16).padStart(6, '0')}`;

// three's own reader takes only whole numbers in rgb(), and a script's are seldom whole.
function mix(text) {
    const [, model, ...parts] = MIXED.exec(text) ?? [];
    const [first, second, third] = parts.map(Number);
    if (model === 'hsl') {
        return new Color().setHSL(first / 360, second / 100, third / 100, SRGBColorSpace).getHex();
    }
    const full = text.includes('%') ? 100 : 255;
    return model && new Color().setRGB(first / full, second / full, third / full, SRGBColorSpace).getHex();
}

/** A colour as CSS writes it, or a number such as 0xff0000, as hex. */
export function readColor(value) {
    const text = typeof value === 'string' && value.length < LONGEST_COLOR ? value.trim().replace(/\s+/g, ' ') : '';
    const rgb = text ? (NAMES.get(text.toLowerCase()) ?? mix(text.toLowerCase())) : value;
    const color = Number.isInteger(rgb) ? hexOf(rgb) : text;
    if (!colorField.safeParse(color).success) {
        throw wrongValue('color', 'a colour such as "gold" or "#0B6E69"', value);
    }
    return color;
}
