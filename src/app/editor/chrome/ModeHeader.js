import {StyleSheet} from 'react-native';
import {Button, Column, HeaderBar, IconButton, Text} from 'app/components';

/** The top of a mode that has the editor to itself. `leave` and `action` are the props of its first and its last button. */
export function ModeHeader({title, subtitle, leave, action, children}) {
    return (
        <HeaderBar style={styles.bar}>
            <IconButton {...leave} />
            <Column grow gap={0}>
                <Text role="heading" variant="button" numberOfLines={1}>
                    {title}
                </Text>
                <Text variant="caption" weight={400} tone="textMuted" numberOfLines={1}>
                    {subtitle}
                </Text>
            </Column>
            {children}
            {action && <Button small {...action} style={styles.action} />}
        </HeaderBar>
    );
}

const styles = StyleSheet.create({bar: {paddingLeft: 0, paddingRight: 8}, action: {marginLeft: 6}});
