import {View} from 'react-native';
import {useLayout} from 'app/components';
import {makeStyles} from 'app/theme';

export const DOCK_WIDTH = 320;

/** What a tool's controls stand on: a sheet under the scene on a phone, which `sheetStyle` sizes, and a column at the side of a wide screen. */
export function Tray({label, style, sheetStyle, children}) {
    const styles = useStyles();
    const {wide, insets} = useLayout();
    const place = wide ? [styles.dock, {width: DOCK_WIDTH + insets.right, paddingRight: insets.right}] : [styles.sheet, sheetStyle];
    return (
        <View role="region" aria-label={label} style={[place, style]}>
            {children}
        </View>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    sheet: {flexShrink: 1, overflow: 'hidden', borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, backgroundColor: colors.surface},
    dock: {borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
}));
