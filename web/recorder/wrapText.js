/** Breaks a text into lines that each `fits`: between words, or inside one that is too long, as in scripts without spaces. */
export function wrapText(text, fits) {
    return text.split(/\s*\n\s*/).flatMap((paragraph) => {
        const pieces = (paragraph.match(/\S+\s*/g) ?? []).flatMap((word) => (fits(word.trimEnd()) ? word : Array.from(word)));
        const lines = [''];
        for (const piece of pieces) {
            const line = lines.pop();
            lines.push(...(fits((line + piece).trimEnd()) ? [line + piece] : [line, piece]));
        }
        return lines.map((line) => line.trimEnd());
    });
}
