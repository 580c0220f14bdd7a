import {Children} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'app/theme';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** A bordered surface. With `rows` it has no padding, and a line between its children. */
export function Card({rows, style, children, ...rest}) {
    const styles = useStyles();
    const lined = (child, index) => (
        <View key={child.key} style={index > 0 && styles.line}>
            {child}
        </View>
    );
    return (
        <View style={[styles.card, !rows && styles.padded, style]} {...rest}>
            {rows ? Children.toArray(children).map(lined) : children}
        </View>
    );
}

export function Divider({style}) {
    return <View style={[useStyles().line, style]} />;
}

/** Content under a small uppercase heading, with an optional `note` opposite it. */
export function Section({title, note, gap = 8, children}) {
    return (
        <Column gap={gap}>
            <Row spread wrap gap={4}>
                <Text role="heading" variant="section" tone="textMuted">
                    {title}
                </Text>
                <Text variant="caption" tone="textMuted" numberOfLines={1}>
                    {note}
                </Text>
            </Row>
            {children}
        </Column>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    card: {borderRadius: radius.card, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface, overflow: 'hidden'},
    padded: {padding: 16, gap: 12},
    line: {borderTopWidth: 1, borderColor: colors.border},
}));
