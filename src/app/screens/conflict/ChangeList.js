import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Atom from 'lucide-react-native/icons/atom';
import Brush from 'lucide-react-native/icons/brush';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Spline from 'lucide-react-native/icons/spline';
import Sun from 'lucide-react-native/icons/sun';
import {Button, Column, Icon, Row, Text} from 'app/components';

const AT_FIRST = 4;

const LOOKS = {
    added: {as: Plus, tone: 'accent'},
    removed: {as: Minus, tone: 'danger'},
    moved: {as: Move},
    renamed: {as: Pencil},
    recoloured: {as: Palette},
    physics: {as: Atom},
    motion: {as: Spline},
    script: {as: CodeXml},
    sketch: {as: Brush},
    lighting: {as: Sun},
    changed: {as: SlidersHorizontal},
};

export function ChangeList({changes}) {
    const [expanded, setExpanded] = useState(false);
    const shown = expanded || changes.length <= AT_FIRST + 1 ? changes : changes.slice(0, AT_FIRST);
    return (
        <Column gap={8}>
            <Text variant="section" tone="textMuted">
                What changed
            </Text>
            {shown.map(({kind, text}, index) => (
                <Row key={index} style={styles.line}>
                    <Icon size={16} tone="textMuted" {...LOOKS[kind]} />
                    <Text variant="label" numberOfLines={3} grow>
                        {text}
                    </Text>
                </Row>
            ))}
            {changes.length === 0 && (
                <Text variant="label" weight={400} tone="textMuted">
                    Nothing, in the end
                </Text>
            )}
            {shown.length < changes.length && (
                <Button small variant="plain" label={`${changes.length - shown.length} more`} onPress={() => setExpanded(true)} style={styles.more} />
            )}
        </Column>
    );
}

const styles = StyleSheet.create({line: {alignItems: 'flex-start'}, more: {marginVertical: -8}});
