import {useSyncExternalStore} from 'react';
import {View} from 'react-native';
import Pin from 'lucide-react-native/icons/pin';
import {formatNumber} from 'core/numbers';
import {GUIDE_SIZE} from 'core/sketch/drawing/guides';
import {depthRange} from 'stage/sketch/easel/viewPlane';
import {IconButton, Slider, Text} from 'app/components';
import {makeStyles} from 'app/theme';
import {useEditor} from '../hooks';
import {useEaselState} from './useSitting';

// Near the slider's middle the plane clicks onto what the view turns about.
const DETENT = 0.025;

const inMetres = (length) => `${formatNumber(length, length < 10 ? 2 : 0)} m`;

function Upright({label, ...slider}) {
    const styles = useStyles();
    return (
        <View style={styles.capsule}>
            <Text variant="caption" tone="textMuted">
                {label}
            </Text>
            <Slider vertical digits={3} {...slider} />
            <Text variant="caption">{inMetres(slider.value)}</Text>
        </View>
    );
}

/** The plane's depth and its pin, or the size of another guide. */
export function GuideSlider({easel}) {
    const styles = useStyles();
    const {view} = useEditor().stage;
    useEaselState(easel);
    useSyncExternalStore(view.onMove, () => inMetres(easel.viewPlane().reach));
    const guide = easel.guide();
    const setDepth = (depth) => easel.setDepth(Math.abs(depth / guide.reach - 1) < DETENT ? guide.reach : depth);

    return (
        <View style={styles.column}>
            {guide.shape === 'plane' && (
                <>
                    <Upright label="Depth" range={depthRange(guide)} value={guide.depth} onChange={setDepth} />
                    <IconButton variant="floating" icon={Pin} label="Pin the plane" active={!guide.loose} onPress={() => easel.setPinned(guide.loose)} />
                </>
            )}
            {guide.size > 0 && <Upright log label="Guide" range={GUIDE_SIZE} value={guide.size} onChange={(size) => easel.set({guide: {...guide, size}})} />}
        </View>
    );
}

const useStyles = makeStyles(({colors, radius, textScale}) => ({
    column: {alignItems: 'center', justifyContent: 'center', gap: 6, pointerEvents: 'box-none'},
    capsule: {
        flex: 1,
        maxHeight: 244,
        minWidth: 52 * textScale,
        paddingVertical: 14,
        alignItems: 'center',
        backgroundColor: colors.surface,
        borderColor: colors.border,
        borderRadius: radius.sheet,
        borderWidth: 1,
    },
}));
