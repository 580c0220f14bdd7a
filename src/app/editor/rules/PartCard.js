import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {StyleSheet} from 'react-native';
import {withInitials} from 'core/play/rules/params';
import {Card, Icon, IconButton, Row, Text} from 'app/components';
import {ParamField} from './ParamField';
import {partIcon} from './usePartChooser';

/** A rule's trigger or one of its actions, with a picker for each param. `onChange` gets the fields that changed. */
export function PartCard({table, part, when, menuLabel, onMenu, onChange}) {
    const definition = table.get(part?.type);
    const label = definition?.label ?? 'From a newer Scenelark';
    return (
        <Card role="group" aria-label={label} style={styles.card}>
            <Row gap={10}>
                <Icon as={partIcon(part?.type)} size={18} tone="accent" />
                <Text weight={600} grow>
                    {label}
                </Text>
                <IconButton icon={EllipsisVertical} label={menuLabel} tone="textMuted" onPress={onMenu} style={styles.menu} />
            </Row>
            {definition?.params?.map((param) => (
                <ParamField key={param.key} {...{param, when}} part={withInitials(definition, part)} onChange={(value) => onChange({[param.key]: value})} />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({card: {paddingVertical: 4, paddingHorizontal: 14, gap: 0}, menu: {marginRight: -12}});
