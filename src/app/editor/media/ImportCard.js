import {useState} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import {Column, Icon, Text, Touchable, useLayout} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';

/** The width that a grid gives each card, at least. */
export function useImportCardWidth() {
    const {wide, short} = useLayout();
    return Math.max(wide && !short ? 170 : 0, 112 * useTheme().textScale);
}

/** A square picture of something to import. `icon` stands in for a missing one. */
export function ImportPreview({uri, fit = 'contain', icon, style, children}) {
    const styles = useStyles();
    const [failedUri, setFailedUri] = useState(null);
    return (
        <View style={[styles.preview, style]}>
            {uri && uri !== failedUri ? (
                <Image aria-hidden source={{uri}} resizeMode={fit} resizeMethod="resize" onError={() => setFailedUri(uri)} style={StyleSheet.absoluteFill} />
            ) : (
                <Icon as={icon} size={32} tone="outline" />
            )}
            {children}
        </View>
    );
}

/** Something that a tap adds to the scene. `preview` is ImportPreview's props, and `state` is from useImports. */
export function ImportCard({title, caption, preview, state, onPress, onDetails}) {
    const styles = useStyles();
    const {colors} = useTheme();
    const {short} = useLayout();
    return (
        <View role="listitem" style={[styles.card, state && styles.chosen]}>
            <Touchable label={`Add ${title}, ${caption}`} aria-busy={state === 'adding'} onPress={() => onPress()} style={styles.fill}>
                <ImportPreview {...preview} style={short && styles.lowPreview}>
                    {state && (
                        <View style={styles.badge}>
                            {state === 'adding' ? <ActivityIndicator size="small" color={colors.onAccent} /> : <Icon as={Check} size={16} tone="onAccent" />}
                        </View>
                    )}
                </ImportPreview>
                <Column gap={2} style={styles.words}>
                    <Text variant="label" weight={600} numberOfLines={2}>
                        {title}
                    </Text>
                    <Text aria-live="polite" variant="caption" weight={400} tone={state ? 'accent' : 'textMuted'} numberOfLines={1} style={styles.caption}>
                        {{adding: 'Adding…', added: 'Added'}[state] ?? caption}
                    </Text>
                </Column>
            </Touchable>
            {onDetails && (
                <Touchable label={`About ${title}`} onPress={() => onDetails()} style={styles.details}>
                    <Icon as={Info} size={16} tone="textMuted" />
                </Touchable>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    fill: {flexGrow: 1},
    card: {flexGrow: 1, borderRadius: radius.card, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface, overflow: 'hidden'},
    chosen: {borderColor: colors.accent},
    preview: {aspectRatio: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceAlt},
    lowPreview: {aspectRatio: 4 / 3},
    badge: {
        position: 'absolute',
        top: 6,
        right: 6,
        width: 28,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: colors.accent,
    },
    words: {flexGrow: 1, justifyContent: 'space-between', padding: 8},
    caption: {marginRight: 18},
    details: {position: 'absolute', right: 0, bottom: 0, width: target, height: target, padding: 8, alignItems: 'flex-end', justifyContent: 'flex-end'},
}));
