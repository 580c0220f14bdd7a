import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import {groupColumns, numberColumns} from 'core/chart/choices';
import {usableChoices} from 'core/chart/series';
import {Chip, Column, ListRow, Section, useDialogs} from 'app/components';

function ColumnChoice({label, columns, indexes, value, noneLabel, onChange}) {
    const dialogs = useDialogs();
    const nameOf = (index) => columns[index]?.name ?? noneLabel;
    const options = [...indexes, null].map((index) => ({label: nameOf(index), selected: index === value, onPress: () => onChange(index)}));
    return <ListRow flush chevron label={label} detail={nameOf(value)} onPress={() => dialogs.choose({title: label, options})} />;
}

/** Which of a table's columns a chart shows, and how. */
export function ColumnFields({chart, table, onChange}) {
    const {columns} = table;
    const choices = usableChoices(chart, table);
    const {values, group} = choices;
    const groups = useMemo(() => groupColumns(table), [table]);
    const numbers = numberColumns(table);
    const all = [...columns.keys()];
    const bind = (key) => ({columns, value: choices[key], onChange: (index) => onChange({[key]: index})});

    function toggleValue(index) {
        const others = group === null ? values.filter((other) => other !== index) : [];
        onChange({values: values.includes(index) && others.length > 0 ? others : [...others, index].sort((a, b) => a - b)});
    }

    return (
        <Column gap={0}>
            <Section title="Values" gap={0}>
                <View role="group" aria-label="Values" style={styles.chips}>
                    {numbers.map((index) => {
                        const chosen = values.includes(index);
                        return (
                            <Chip
                                key={index}
                                role="checkbox"
                                aria-checked={chosen}
                                label={columns[index].name}
                                icon={chosen && Check}
                                selected={chosen}
                                onPress={() => toggleValue(index)}
                            />
                        );
                    })}
                </View>
            </Section>
            <ColumnChoice label="Across" indexes={all} noneLabel="Row number" {...bind('across')} />
            {chart.type === 'scatter' && <ColumnChoice label="Depth" indexes={numbers} noneLabel="Flat" {...bind('depth')} />}
            {groups.length > 0 && <ColumnChoice label="Colour by" indexes={groups} noneLabel="Value column" {...bind('group')} />}
            {chart.type === 'scatter' && <ColumnChoice label="Name on a tap" indexes={all} noneLabel="None" {...bind('label')} />}
        </Column>
    );
}

const styles = StyleSheet.create({chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8}});
