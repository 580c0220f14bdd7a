import {useEffect, useState} from 'react';
import {Animated, Platform, Pressable, StyleSheet, View} from 'react-native';
import X from 'lucide-react-native/icons/x';
import {makeStyles} from 'app/theme';
import {useLayout} from '../AppFrame';
import {FormScroll} from '../FormScroll';
import {IconButton} from '../IconButton';
import {Column, Row} from '../Stack';
import {Text} from '../Text';
import {useBackButton, useScreenFocused} from '../useBackButton';
import {useReduceMotion} from '../useReduceMotion';
import {Portal, useCovered} from './OverlayHost';

const DOUBLE_TAP_MS = 300;

/** Fades its children in from a little below. */
export function Rise({style, ...rest}) {
    const [progress] = useState(() => new Animated.Value(0));
    const distance = useReduceMotion() ? 0 : 24;
    useEffect(() => {
        const animation = Animated.timing(progress, {toValue: 1, duration: 160, useNativeDriver: Platform.OS !== 'web'});
        animation.start();
        return () => animation.stop();
    }, [progress]);
    const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [distance, 0]});
    return <Animated.View style={[style, {opacity: progress, transform: [{translateY}]}]} {...rest} />;
}

/** A sheet's title row, scrolling body and footer. The editor's panels use it too. A footer with a field says `fieldInFooter`. */
export function SheetContent({title, subtitle, onClose, actions, scroll = true, gap = 12, footer, fieldInFooter, children}) {
    const styles = useStyles();
    const {short, typing} = useLayout();
    // In landscape the keyboard leaves room for a field or a footer, so the footer scrolls along.
    const footerStays = !(short && typing) || fieldInFooter;
    useBackButton(onClose, Boolean(onClose));
    return (
        <>
            <Row gap={0} style={styles.header}>
                <Row grow gap={0} style={styles.titles}>
                    <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                        {title}
                    </Text>
                    {Boolean(subtitle) && (
                        <Text variant="label" weight={400} tone="textMuted" numberOfLines={1} style={styles.subtitle}>
                            {subtitle}
                        </Text>
                    )}
                </Row>
                {actions}
                {onClose && <IconButton icon={X} label="Close" tone="textMuted" onPress={() => onClose()} />}
            </Row>
            {scroll ? (
                <FormScroll contentContainerStyle={[styles.body, {gap}]}>
                    {children}
                    {!footerStays && footer}
                </FormScroll>
            ) : (
                children
            )}
            {footerStays && footer && (
                <Column gap={8} style={styles.footer}>
                    {footer}
                </Column>
            )}
        </>
    );
}

/** Takes the second half of a double tap, which would otherwise press whatever has just opened under the finger. */
function TapShield() {
    const [raised, setRaised] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    return raised && <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}

export function SheetLayer(props) {
    const styles = useStyles();
    const {wide, insets} = useLayout();
    const covered = useCovered();
    return (
        <View
            accessibilityViewIsModal={!covered}
            onAccessibilityEscape={() => props.onClose?.()}
            aria-hidden={covered}
            style={[styles.layer, wide && styles.centered, {paddingTop: insets.top + 12}]}>
            <Pressable aria-hidden accessible={false} onPress={() => props.onClose?.()} style={StyleSheet.absoluteFill} />
            <Rise
                role="dialog"
                aria-modal
                aria-label={props.title}
                style={[styles.sheet, wide ? [styles.card, props.broad && styles.broad] : {paddingBottom: Math.max(0, insets.bottom - 12)}]}>
                <SheetContent {...props} />
            </Rise>
            <TapShield />
        </View>
    );
}

/** A modal sheet, shown while it is rendered and its screen is on top: from the bottom on a phone, centred on a tablet, where it may be `broad`. */
export const Sheet = (props) =>
    useScreenFocused() && (
        <Portal>
            <SheetLayer {...props} />
        </Portal>
    );

const useStyles = makeStyles(({colors, radius, target, textScale}) => ({
    layer: {position: 'absolute', inset: 0, justifyContent: 'flex-end', backgroundColor: colors.scrim},
    centered: {justifyContent: 'center', alignItems: 'center', paddingBottom: 12},
    sheet: {flexShrink: 1, paddingTop: 8, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, backgroundColor: colors.surface},
    card: {width: 480, maxWidth: '92%', borderRadius: radius.sheet, borderWidth: 1, borderColor: colors.border},
    broad: {width: 680},
    header: {minHeight: target + 4, paddingLeft: 16, paddingRight: 6},
    titles: {alignItems: 'baseline', flexWrap: textScale > 1.2 ? 'wrap' : 'nowrap', paddingVertical: 4},
    title: {flexShrink: 1, marginRight: 8},
    // In large text it goes under the title when it has no room beside it.
    subtitle: textScale > 1.2 ? {maxWidth: '100%'} : {flex: 1},
    body: {paddingHorizontal: 16, paddingTop: 2, paddingBottom: 16},
    footer: {paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16},
}));
