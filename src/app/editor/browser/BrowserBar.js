import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Images from 'lucide-react-native/icons/images';
import {countOf} from 'core/numbers';
import {Button, IconButton, Row, useLayout, useTextRoom} from 'app/components';
import {makeStyles} from 'app/theme';

export const HistoryButtons = ({page}) => (
    <Row gap={0}>
        <IconButton icon={ChevronLeft} label="Back" disabled={!page.canGoBack} onPress={page.back} />
        <IconButton icon={ChevronRight} label="Forward" disabled={!page.canGoForward} onPress={page.forward} />
    </Row>
);

/** What can be taken from a page. `canUse` is false while none is showing. */
export function PageActions({canUse, fileCount, isListing, onToggleList, onMakeWebApp}) {
    const styles = useStyles();
    const hasRoomForIcon = useTextRoom() >= 360 && fileCount < 100;
    return (
        <Row style={styles.shrink}>
            <Button small variant="secondary" label="Make web app" disabled={!canUse} onPress={onMakeWebApp} style={styles.shrink} />
            <Button
                small
                variant={isListing || fileCount === 0 ? 'soft' : 'primary'}
                icon={hasRoomForIcon && Images}
                label={countOf(fileCount, 'file')}
                aria-expanded={isListing}
                disabled={!canUse && fileCount === 0}
                onPress={onToggleList}
            />
        </Row>
    );
}

/** The bottom bar of a narrow browser. */
export function BrowserBar({history, actions}) {
    const styles = useStyles();
    const {insets} = useLayout();
    return (
        <Row spread gap={0} style={[styles.bar, {paddingLeft: insets.left + 4, paddingRight: insets.right + 12, paddingBottom: Math.max(8, insets.bottom)}]}>
            {history}
            {actions}
        </Row>
    );
}

const useStyles = makeStyles(({colors}) => ({
    bar: {paddingTop: 8, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
    shrink: {flexShrink: 1},
}));
