import {View} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {makeStyles} from 'app/theme';
import {useTextRoom} from './AppFrame';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ROOM_FOR_DETAIL = 290;

/** A row of a list or menu. `detail` is short text at its end; `trailing` may hold buttons of its own. `flush` drops the side padding. */
export function ListRow({label, hint, icon, leading, detail, trailing, chevron, selected, tone = 'text', flush, disabled, onPress}) {
    const styles = useStyles();
    const Main = onPress ? Touchable : View;
    const pressable = onPress && {label, disabled, accessibilityHint: [detail, hint].filter(Boolean).join('. '), onPress: () => onPress()};
    const beside = useTextRoom() >= ROOM_FOR_DETAIL;
    const detailText = Boolean(detail) && (
        <Text tone="textMuted" numberOfLines={1} style={beside && styles.detail}>
            {detail}
        </Text>
    );
    return (
        <Row gap={4} style={!flush && styles.padded}>
            <Main style={styles.main} {...pressable}>
                {leading}
                {icon && <Icon as={icon} tone={tone === 'text' ? 'accent' : tone} />}
                <Column gap={2} grow>
                    <Text tone={tone} weight={500} numberOfLines={2}>
                        {label}
                    </Text>
                    {Boolean(hint) && (
                        <Text variant="label" weight={400} tone="textMuted">
                            {hint}
                        </Text>
                    )}
                    {!beside && detailText}
                </Column>
                {beside && detailText}
                {selected && <Icon as={Check} tone="accent" />}
                {chevron && <Icon as={ChevronRight} size={18} tone="textMuted" />}
            </Main>
            {trailing}
        </Row>
    );
}

const useStyles = makeStyles(() => ({
    padded: {paddingHorizontal: 16},
    main: {flex: 1, minHeight: 52, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12},
    detail: {maxWidth: '45%'},
}));
