export function fileNameOf({pathname, hostname}) {
    const name = pathname.split('/').filter(Boolean).pop() ?? hostname;
    try {
        return decodeURIComponent(name);
    } catch {
        return name;
    }
}

const isPrintable = (character) => character >= ' ' && (character.length > 1 || character < '\ud800' || character > '\udfff');

/** A page's words as a name: one short line, without what a database can't store. */
export const tidyName = (name) => Array.from(name.replace(/\s+/g, ' ')).filter(isPrintable).slice(0, 80).join('').trim();
