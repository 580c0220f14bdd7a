import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet} from 'react-native';
import {Icon, Row, Text} from 'app/components';

/** Says why a rule won't work as it stands. */
export const Problem = ({message}) =>
    message ? (
        <Row gap={6} style={styles.problem}>
            <Icon as={TriangleAlert} size={14} tone="warning" />
            <Text variant="caption" tone="warning" grow>
                {message}
            </Text>
        </Row>
    ) : null;

const styles = StyleSheet.create({problem: {paddingVertical: 3}});
