import {screenFonts} from 'app/theme/fonts';

/** Gives the page the screens' fonts. */
export const loadFonts = () =>
    Promise.all(Object.entries(screenFonts).map(async ([family, url]) => document.fonts.add(await new FontFace(family, `url("${url}")`).load())));
