export {ThemeProvider, makeStyles, useTheme} from './ThemeProvider';
