import {View} from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Images from 'lucide-react-native/icons/images';
import {countOf} from 'core/numbers';
import {Button, IconButton, Row, useLayout} from 'app/components';
import {makeStyles} from 'app/theme';

/** The browser's bottom bar. `canUse` is false while no page is showing. */
export function BrowserBar({page, canUse, fileCount, isListing, onToggleList, onMakeWebApp}) {
    const styles = useStyles();
    const {insets} = useLayout();
    return (
        <View style={[styles.bar, {paddingBottom: Math.max(8, insets.bottom)}]}>
            <IconButton icon={ChevronLeft} label="Back" disabled={!page.canGoBack} onPress={page.back} />
            <IconButton icon={ChevronRight} label="Forward" disabled={!page.canGoForward} onPress={page.forward} />
            <Row grow style={styles.actions}>
                <Button small variant="secondary" label="Make web app" disabled={!canUse} onPress={onMakeWebApp} style={styles.shrink} />
                <Button
                    small
                    variant={isListing || fileCount === 0 ? 'soft' : 'primary'}
                    icon={fileCount < 100 && Images}
                    label={countOf(fileCount, 'file')}
                    aria-expanded={isListing}
                    disabled={!canUse && fileCount === 0}
                    onPress={onToggleList}
                />
            </Row>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingTop: 8,
        paddingLeft: 4,
        paddingRight: 12,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    actions: {justifyContent: 'flex-end'},
    shrink: {flexShrink: 1},
}));
