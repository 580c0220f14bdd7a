import {StyleSheet, View} from 'react-native';

/** Children side by side. `spread` pushes them apart. */
export function Row({gap = 8, grow, wrap, spread, center, style, ...rest}) {
    return <View style={[styles.row, {gap}, grow && styles.grow, wrap && styles.wrap, spread && styles.spread, center && styles.middle, style]} {...rest} />;
}

/** Children one above another. */
export function Column({gap = 12, grow, center, style, ...rest}) {
    return <View style={[{gap}, grow && styles.grow, center && styles.middle, style]} {...rest} />;
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    grow: {flex: 1},
    wrap: {flexWrap: 'wrap'},
    spread: {justifyContent: 'space-between'},
    middle: {alignItems: 'center', justifyContent: 'center'},
});
