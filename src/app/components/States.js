import {ActivityIndicator, View} from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {messageOf} from 'core/errors';
import {makeStyles, useTheme} from 'app/theme';
import {useLayout} from './AppFrame';
import {Button} from './Button';
import {Icon} from './Icon';
import {Column} from './Stack';
import {Text} from './Text';

/** The large icon that heads a page or a state. */
export function IconTile({icon}) {
    return (
        <View style={useStyles().badge}>
            <Icon as={icon} size={32} tone="accent" />
        </View>
    );
}

/** Fills a space that has nothing to show, under an `icon` or a `picture`. Its children are the buttons that say what to do next. */
export function EmptyState({icon, picture, title, message, children}) {
    const styles = useStyles();
    const {short} = useLayout();
    return (
        <Column center gap={8} style={styles.state}>
            {!short && (picture ?? <IconTile icon={icon} />)}
            <Text role="heading" variant="title" center>
                {title}
            </Text>
            <Text tone="textMuted" center style={styles.narrow}>
                {message}
            </Text>
            <Column style={[styles.narrow, styles.buttons]}>{children}</Column>
        </Column>
    );
}

export function ErrorState({title = 'That didn’t work', error, onRetry, children}) {
    return (
        <EmptyState icon={error?.code === 'offline' ? WifiOff : CircleAlert} title={title} message={messageOf(error)}>
            {onRetry && <Button label="Try again" onPress={() => onRetry()} />}
            {children}
        </EmptyState>
    );
}

export function LoadingState({message}) {
    const styles = useStyles();
    const {colors} = useTheme();
    return (
        <Column center style={styles.state}>
            <ActivityIndicator aria-label={message ?? 'Loading'} size="large" color={colors.accent} />
            <Text tone="textMuted" center>
                {message}
            </Text>
        </Column>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    state: {flexGrow: 1, padding: 24},
    badge: {padding: 22, marginBottom: 8, borderRadius: radius.sheet, backgroundColor: colors.accentSoft},
    narrow: {width: '100%', maxWidth: 300},
    buttons: {marginTop: 16},
}));
