import {useState} from 'react';
import {View} from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {makeStyles} from 'app/theme';
import {useLayout, useTextRoom} from './AppFrame';
import {FormScroll} from './FormScroll';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

// With less height than this, as above a keyboard, a fixed footer would leave a form no room.
const ROOM_FOR_FOOTER = 360;

/** The bar at the top of a screen, clear of the status bar, for any content. */
export function HeaderBar({children, style}) {
    const styles = useStyles();
    const {insets} = useLayout();
    return (
        <View style={[styles.bar, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}]}>
            <Row gap={0} style={[styles.barContent, style]}>
                {children}
            </Row>
        </View>
    );
}

export function Header({title, backLabel = 'Back', onBack, actions}) {
    const styles = useStyles();
    const cramped = useTextRoom() < 340;
    return (
        <HeaderBar>
            <Row grow style={styles.side}>
                {onBack && (
                    <Touchable label="Back" onPress={() => onBack()} style={styles.back}>
                        <Icon as={ChevronLeft} size={26} tone="accent" />
                        {!cramped && (
                            <Text variant="heading" weight={400} tone="accent" numberOfLines={1}>
                                {backLabel}
                            </Text>
                        )}
                    </Touchable>
                )}
            </Row>
            <Text role="heading" variant="heading" numberOfLines={1} style={!cramped && styles.title}>
                {title}
            </Text>
            <Row grow gap={0} style={[styles.side, styles.actions]}>
                {actions}
            </Row>
        </HeaderBar>
    );
}

/**
 * A whole screen. `title`, `backLabel`, `onBack` and `actions` make the usual header, or `header` replaces it.
 * With `scroll` the children are a padded, scrolling column of readable width. Without it they fill the screen, and a
 * list pads its own end by `useLayout().insets.bottom`. `footer` stays at the bottom, or scrolls along where it would crowd the column out.
 */
export function Screen({header, scroll, footer, children, contentStyle, ...headerProps}) {
    const styles = useStyles();
    const {insets} = useLayout();
    const sides = {paddingLeft: insets.left, paddingRight: insets.right};
    const [squeezed, setSqueezed] = useState(false);
    const fixedFooter = !(scroll && squeezed) && footer;
    const measure = ({nativeEvent: {layout}}) => layout.height > 0 && setSqueezed(layout.height < ROOM_FOR_FOOTER);
    return (
        <View style={styles.screen} onLayout={measure}>
            {header ?? (headerProps.title ? <Header {...headerProps} /> : <View style={{height: insets.top}} />)}
            <View style={[styles.body, sides]}>
                {scroll ? (
                    <FormScroll contentContainerStyle={[styles.column, !fixedFooter && {paddingBottom: 16 + insets.bottom}, contentStyle]}>
                        {children}
                        {!fixedFooter && footer}
                    </FormScroll>
                ) : (
                    children
                )}
            </View>
            {fixedFooter && (
                <View style={[styles.footer, sides, {paddingBottom: Math.max(12, insets.bottom)}]}>
                    <View style={styles.footerContent}>{footer}</View>
                </View>
            )}
        </View>
    );
}

const readable = {width: '100%', maxWidth: 600, alignSelf: 'center', paddingHorizontal: 16};

const useStyles = makeStyles(({colors, target}) => ({
    screen: {flex: 1, backgroundColor: colors.background},
    body: {flex: 1},
    column: {...readable, flexGrow: 1, paddingTop: 16, paddingBottom: 16, gap: 16},
    bar: {backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border},
    barContent: {minHeight: 52, paddingHorizontal: 4},
    back: {minHeight: target, minWidth: target, flexShrink: 1, paddingRight: 8, flexDirection: 'row', alignItems: 'center'},
    side: {minWidth: target},
    title: {maxWidth: '50%'},
    actions: {justifyContent: 'flex-end'},
    footer: {paddingTop: 12, backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border},
    footerContent: {...readable, gap: 8},
}));
