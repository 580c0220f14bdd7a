import {Image, View} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import {TEMPLATES} from 'core/templates';
import {Column, Icon, Text, Touchable, useLayout} from 'app/components';
import {COVERS} from 'app/templates/pictures';
import {makeStyles} from 'app/theme';

function Choice({title, kind, cover, chosen, onPress}) {
    const styles = useStyles();
    const {wide} = useLayout();
    return (
        <Touchable
            role="radio"
            label={title}
            accessibilityHint={kind}
            aria-checked={chosen}
            onPress={onPress}
            style={[styles.choice, wide && styles.third, !cover && styles.blank]}>
            {cover ? (
                <View style={styles.cover}>
                    <Image aria-hidden source={cover} style={styles.image} />
                </View>
            ) : (
                <Icon as={SquareDashed} size={22} tone="accent" />
            )}
            <Column gap={0} style={styles.words}>
                <Text variant="label" weight={600}>
                    {title}
                </Text>
                <Text variant="caption" weight={400} tone="textMuted">
                    {kind}
                </Text>
            </Column>
            <View style={[styles.edge, chosen && styles.chosenEdge]}>
                {chosen && (
                    <View style={styles.tick}>
                        <Icon as={Check} size={14} tone="onAccent" />
                    </View>
                )}
            </View>
        </Touchable>
    );
}

/** Blank and the templates. `value` is a template, or null for Blank. */
export function TemplateChoices({value, onChange}) {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label="Start from" style={styles.grid}>
            <Choice title="Blank" kind="An empty stage" chosen={!value} onPress={() => onChange(null)} />
            {TEMPLATES.map((template) => {
                const {key, title, kind} = template;
                return <Choice key={key} {...{title, kind}} cover={COVERS[key]} chosen={value === template} onPress={() => onChange(template)} />;
            })}
        </View>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
    choice: {flexBasis: '40%', flexGrow: 1, borderRadius: radius.card, overflow: 'hidden'},
    third: {flexBasis: '28%'},
    blank: {flexBasis: '100%', flexDirection: 'row', alignItems: 'center', paddingLeft: 12},
    cover: {aspectRatio: 1.6, backgroundColor: colors.surfaceAlt},
    image: {position: 'absolute', width: '100%', height: '100%'},
    words: {paddingHorizontal: 12, paddingVertical: 8},
    edge: {position: 'absolute', inset: 0, padding: 11, alignItems: 'flex-end', borderRadius: radius.card, borderWidth: 1, borderColor: colors.border},
    chosenEdge: {borderWidth: 2, borderColor: colors.accent},
    tick: {padding: 4, borderRadius: radius.pill, backgroundColor: colors.accent},
}));
