import {StyleSheet} from 'react-native';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

/** A state, as an icon and a word in one colour. */
export function Status({icon, words, tone = 'textMuted', filled, style}) {
    return (
        <Row gap={4} style={[styles.status, style]}>
            <Icon as={icon} size={14} {...{tone, filled}} />
            <Text variant="caption" tone={tone} numberOfLines={1}>
                {words}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({status: {maxWidth: '100%'}});
