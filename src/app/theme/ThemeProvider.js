import {createContext, useContext, useMemo} from 'react';
import {StyleSheet, useColorScheme, useWindowDimensions} from 'react-native';
import {createTheme} from './tokens';

const ThemeContext = createContext(createTheme('light'));

// Past this, the editor's bars and panels no longer fit a small phone.
const MAX_TEXT_SCALE = 1.5;

/** `colorScheme` is 'light', 'dark' or 'system'. The theme's `textScale` is this one times the system's, so layouts make room for both. */
export function ThemeProvider({colorScheme = 'system', textScale = 1, children}) {
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = colorScheme === 'system' ? system : colorScheme;
    const scale = Math.min(textScale * Math.max(1, useWindowDimensions().fontScale), MAX_TEXT_SCALE);
    const theme = useMemo(() => createTheme(scheme, scale), [scheme, scale]);
    return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook that gives a style sheet built from the present theme. */
export function makeStyles(build) {
    const sheets = new WeakMap();
    return function useStyles() {
        const theme = useTheme();
        if (!sheets.has(theme)) {
            sheets.set(theme, StyleSheet.create(build(theme)));
        }
        return sheets.get(theme);
    };
}
