const ON_LIGHT = {dark: false, floor: '#FFFFFF', grid: '#7C8B8C', ground: '#CDBBA5', fill: 1.8, shadow: 0.15, key: '#FFF1DC', accent: '#0B6E69'};
const ON_DARK = {dark: true, floor: '#2A3F52', grid: '#7F9BB3', ground: '#8791A3', fill: 1.5, shadow: 0.32, key: '#FFF1DC', accent: '#4FD1C2'};

const PALETTES = {
    light: {...ON_LIGHT, top: '#D9EAEA', bottom: '#F7F2E8'},
    dark: {...ON_DARK, top: '#0B121B', bottom: '#1D2D3D'},
    day: {...ON_LIGHT, top: '#96CDEE', bottom: '#FBF1DC'},
    dusk: {...ON_DARK, top: '#22335C', bottom: '#E9966F', floor: '#F2A57E', grid: '#9A5B52', ground: '#C98F7A', shadow: 0.22, key: '#FFD9B0'},
    space: {...ON_DARK, top: '#060A18', bottom: '#18244A', floor: '#1B2850', grid: '#4E63A0', stars: true},
};

/** The colours of a backdrop. The studio follows the app's light or dark `scheme`. */
export const paletteOf = (backdrop, scheme) => PALETTES[backdrop === 'studio' ? scheme : backdrop];
