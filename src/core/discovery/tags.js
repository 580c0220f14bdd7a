/** "#Art", "art" and " ART " are one tag. */
export const cleanTag = (typed) =>
    typed
        .normalize('NFKC')
        .toLowerCase()
        .replace(/^[#\s]+/, '')
        .replace(/\s+/g, ' ')
        .trim();

export const cleanTags = (typed) => [...new Set(typed.map(cleanTag).filter(Boolean))];

/** The tags in a line such as "art, low poly" or "#art #sea". */
export const tagsInText = (text) => cleanTags(text.normalize('NFKC').split(/[,;、\n]|\s#/));
