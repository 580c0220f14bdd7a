import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FieldError, NumberField, Row, Text} from 'app/components';

export function NumberRow({label, range, value, onChange}) {
    const [problem, setProblem] = useState(null);
    return (
        <View>
            <Row spread>
                <Text weight={500}>{label}</Text>
                <NumberField {...{label, range, value}} onCommit={onChange} onProblem={setProblem} style={styles.field} />
            </Row>
            <FieldError message={problem} />
        </View>
    );
}

const styles = StyleSheet.create({field: {minWidth: 88}});
