import {Card, Column, Section, Segmented, Text} from 'app/components';
import {useSettings} from 'app/store/settings';

const COLOR_SCHEMES = [
    {value: 'light', label: 'Light'},
    {value: 'dark', label: 'Dark'},
    {value: 'system', label: 'System'},
];

const TEXT_SCALES = [
    {value: 1, label: 'Regular'},
    {value: 1.15, label: 'Large'},
    {value: 1.3, label: 'Largest'},
];

function Choice(props) {
    return (
        <Column gap={8}>
            <Text weight={500}>{props.label}</Text>
            <Segmented {...props} />
        </Column>
    );
}

export function AppearanceSection() {
    const {colorScheme, textScale, update} = useSettings();
    return (
        <Section title="Appearance">
            <Card>
                <Choice label="Theme" options={COLOR_SCHEMES} value={colorScheme} onChange={(value) => update({colorScheme: value})} />
                <Choice label="Text size" options={TEXT_SCALES} value={textScale} onChange={(value) => update({textScale: value})} />
            </Card>
        </Section>
    );
}
