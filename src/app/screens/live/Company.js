import {View} from 'react-native';
import Box from 'lucide-react-native/icons/box';
import Brush from 'lucide-react-native/icons/brush';
import Move from 'lucide-react-native/icons/move';
import Play from 'lucide-react-native/icons/play';
import {Icon, Row} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';

/** A picture of people at work together, in the colours that they would have. */
export function Company() {
    const styles = useStyles();
    const {people} = useTheme();
    return (
        <Row aria-hidden gap={0} style={styles.row}>
            {[Box, Brush, Move, Play].map((icon, index) => (
                <View key={index} style={[styles.person, {backgroundColor: people[index]}]}>
                    <Icon as={icon} size={20} tone="white" />
                </View>
            ))}
        </Row>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    row: {marginLeft: -3},
    person: {padding: 11, marginRight: -10, borderRadius: radius.pill, borderWidth: 3, borderColor: colors.background},
}));
