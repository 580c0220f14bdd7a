import {createContext, useContext, useMemo} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {createTheme} from './tokens';

const ThemeContext = createContext(createTheme('light'));

/** `colorScheme` is 'light', 'dark' or 'system'. */
export function ThemeProvider({colorScheme = 'system', textScale = 1, children}) {
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = colorScheme === 'system' ? system : colorScheme;
    const theme = useMemo(() => createTheme(scheme, textScale), [scheme, textScale]);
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
