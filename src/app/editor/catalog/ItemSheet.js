import {StyleSheet, View} from 'react-native';
import {CATALOG_TYPES} from 'core/catalog/wire';
import {formatBytes} from 'core/numbers';
import {Button, Chip, Column, Row, Sheet, Text} from 'app/components';
import {useTheme} from 'app/theme';
import {ImportPreview} from '../media/ImportCard';

const Fact = ({label, children}) => (
    <Column gap={0}>
        <Text variant="caption" tone="textMuted">
            {label}
        </Text>
        <Text selectable weight={500}>
            {children}
        </Text>
    </Column>
);

/** A catalog item's size, maker and licence. Its tags lead to more like it. */
export function ItemSheet({item: {type, title, tags, bytes, licence, credit}, preview, onAdd, onSearch, onClose}) {
    const {radius} = useTheme();
    const closing = (act) => () => {
        onClose();
        act();
    };
    return (
        <Sheet title={title} gap={8} onClose={onClose} footer={<Button label="Add to scene" onPress={closing(onAdd)} />}>
            <Row gap={16} style={styles.top}>
                <ImportPreview {...preview} style={[styles.preview, {borderRadius: radius.card}]} />
                <Column gap={8} grow>
                    <Fact label={CATALOG_TYPES[type].noun}>{formatBytes(bytes)}</Fact>
                    <Fact label="Made by">{credit}</Fact>
                    <Fact label="Licence">{licence}</Fact>
                </Column>
            </Row>
            <View style={styles.tags}>
                {tags.map((tag) => (
                    <Chip key={tag} label={tag} accessibilityHint="Searches for this tag" onPress={closing(() => onSearch(tag))} />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    top: {alignItems: 'flex-start'},
    preview: {width: 132, overflow: 'hidden'},
    tags: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
