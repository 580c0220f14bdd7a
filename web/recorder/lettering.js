import inter from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import {createTheme} from 'app/theme/tokens';
import {browserFonts} from '../adapters/fonts';
import {wrapText} from './wrapText';

const FAMILY = 'Lettering';
const MARGIN = 16;
const PADDING = 12;
const WIDEST_CARD = 480;

/** Gives the function that draws Play's words (core/recording/words.js) on a 2D context of this size in points, in the app's look. */
export async function createLettering(context, {width, height}, scheme) {
    const {colors, type, radius} = createTheme(scheme);
    document.fonts.add(await new FontFace(FAMILY, await browserFonts.read(inter)).load());
    context.textBaseline = 'middle';

    function measure(text, {fontSize}) {
        context.font = `${fontSize}px ${FAMILY}, sans-serif`;
        return context.measureText(text).width;
    }

    function write(text, style, color, x, y) {
        measure(text, style);
        context.fillStyle = color;
        context.fillText(text, x, y);
    }

    // The oldest web view that can encode has no roundRect.
    function plate(color, left, top, across, down) {
        const [right, bottom, corner] = [left + across, top + down, Math.min(radius.toolbar, across / 2, down / 2)];
        context.beginPath();
        context.moveTo(left + corner, top);
        context.arcTo(right, top, right, bottom, corner);
        context.arcTo(right, bottom, left, bottom, corner);
        context.arcTo(left, bottom, left, top, corner);
        context.arcTo(left, top, right, top, corner);
        context.fillStyle = color;
        context.fill();
    }

    function drawCounter({name, value}, index) {
        const [style, fill, ink] = index === 0 ? [type.title, colors.highlight, colors.onHighlight] : [type.body, colors.surfaceAlt, colors.text];
        const top = MARGIN + 46 * index;
        const badge = Math.max(48, measure(value, style) + 22);
        plate(colors.surface, MARGIN, top, badge + measure(name, type.label) + 26, 40);
        plate(fill, MARGIN + 3, top + 3, badge, 34);
        write(value, style, ink, MARGIN + 3 + (badge - measure(value, style)) / 2, top + 21);
        write(name, type.label, colors.text, MARGIN + badge + 11, top + 21);
    }

    /** Draws `[text, style]` paragraphs on a card that ends at `bottom`, and tells where the next card above would end. */
    function drawCard(paragraphs, bottom) {
        const room = Math.min(WIDEST_CARD, width - 2 * MARGIN) - 2 * MARGIN;
        const lines = paragraphs.flatMap(([text, style]) =>
            text ? wrapText(text, (line) => measure(line, style) <= room).map((line) => ({line, style})) : [],
        );
        if (lines.length === 0) {
            return bottom;
        }
        const across = Math.max(...lines.map(({line, style}) => measure(line, style)));
        const down = lines.reduce((sum, {style}) => sum + style.lineHeight, 2 * PADDING);
        const [left, top] = [(width - across) / 2, Math.max(MARGIN, bottom - down)];
        plate(colors.surface, left - MARGIN, top, across + 2 * MARGIN, down);
        let y = top + PADDING;
        for (const {line, style} of lines) {
            write(line, style, colors.text, left, y + style.lineHeight / 2 + 1);
            y += style.lineHeight;
        }
        return top - 8;
    }

    return ({counters, message, title, caption}) => {
        const story = [
            [title, type.heading],
            [caption, {...type.label, lineHeight: 18}],
        ];
        counters.forEach(drawCounter);
        drawCard([[message, type.heading]], drawCard(story, height - 2 * MARGIN));
    };
}
