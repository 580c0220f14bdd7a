import {View} from 'react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import FlipHorizontal from 'lucide-react-native/icons/flip-horizontal-2';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Hand from 'lucide-react-native/icons/hand';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pipette from 'lucide-react-native/icons/pipette';
import Ruler from 'lucide-react-native/icons/ruler';
import {Icon, IconButton, Text, Touchable, useLayout, useTextRoom} from 'app/components';
import {makeStyles} from 'app/theme';
import {useEaselState} from './useSitting';

/** The props of a button that takes up a tool, and puts it down again for the brush. */
function useToolSwitch(easel) {
    const {tool} = useEaselState(easel);
    return (name) => ({active: tool === name, onPress: () => easel.set({tool: tool === name ? 'brush' : name})});
}

function Pill({icon, label, active, ...rest}) {
    const styles = useStyles();
    const {short} = useLayout();
    // In landscape the pills share the header.
    const cramped = useTextRoom() < (short ? 680 : 340);
    const tone = active ? 'accent' : 'text';
    return (
        <Touchable label={label} style={[styles.pill, active && styles.active]} {...rest}>
            {!cramped && <Icon as={icon} size={18} tone={tone} />}
            <Text variant="label" tone={tone} numberOfLines={1}>
                {label}
            </Text>
        </Touchable>
    );
}

export function ToolPills({easel, onPanel}) {
    const styles = useStyles();
    const {guide, tool, symmetry} = useEaselState(easel);
    const eraser = useToolSwitch(easel)('eraser');
    const symmetric = symmetry.mirror || symmetry.radial;
    return (
        <View style={styles.pills}>
            <Pill icon={Grid} label="Guide" active={Boolean(guide) || tool === 'sheet'} onPress={() => onPanel('guide')} />
            <Pill icon={FlipHorizontal} label="Mirror" active={symmetric} onPress={() => onPanel('symmetry')} />
            <Pill icon={Eraser} label="Eraser" role="switch" aria-checked={eraser.active} {...eraser} />
        </View>
    );
}

export function ToolButtons({easel, children}) {
    const styles = useStyles();
    const {straight} = useEaselState(easel);
    const toolSwitch = useToolSwitch(easel);
    return (
        <View style={styles.buttons}>
            <IconButton
                variant="floating"
                icon={Ruler}
                label="Straight line"
                active={straight}
                onPress={() => easel.set({straight: !straight, tool: 'brush'})}
            />
            <IconButton variant="floating" icon={PaintBucket} label="Recolour" {...toolSwitch('recolor')} />
            <IconButton variant="floating" icon={Pipette} label="Eyedropper" {...toolSwitch('eyedropper')} />
            <IconButton variant="floating" icon={Hand} label="Move the view" {...toolSwitch('view')} />
            {children}
        </View>
    );
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    pills: {flexDirection: 'row', justifyContent: 'center', gap: 8, pointerEvents: 'box-none'},
    pill: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: target,
        paddingHorizontal: 12,
        borderWidth: 1,
        borderRadius: radius.pill,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    active: {backgroundColor: colors.accentSoft},
    buttons: {justifyContent: 'center', gap: 6, pointerEvents: 'box-none'},
}));
