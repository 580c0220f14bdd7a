import {StyleSheet, View} from 'react-native';
import {Column, useLayout} from 'app/components';
import {ImportNotices} from './ImportNotices';

/** The importer's progress and refusals, floating at the bottom of its parent. */
export function ImportStatus({aboveFooter}) {
    const {insets} = useLayout();
    return (
        <View style={[styles.anchor, {bottom: 12 + (aboveFooter ? 0 : insets.bottom)}]}>
            <Column gap={8} style={styles.notices}>
                <ImportNotices />
            </Column>
        </View>
    );
}

const styles = StyleSheet.create({
    anchor: {position: 'absolute', left: 12, right: 12, alignItems: 'center', pointerEvents: 'box-none'},
    notices: {width: '100%', maxWidth: 440, pointerEvents: 'box-none'},
});
