import {StyleSheet, View} from 'react-native';
import {Column} from 'app/components';
import {ImportNotices} from '../media/ImportNotices';

/** The importer's progress and refusals, floating at the bottom of its parent. */
export const ImportStatus = ({inset = 0}) => (
    <View style={[styles.anchor, {bottom: 12 + inset}]}>
        <Column gap={8} style={styles.notices}>
            <ImportNotices />
        </Column>
    </View>
);

const styles = StyleSheet.create({
    anchor: {position: 'absolute', left: 12, right: 12, alignItems: 'center', pointerEvents: 'box-none'},
    notices: {width: '100%', maxWidth: 440, pointerEvents: 'box-none'},
});
