import {useState, useSyncExternalStore} from 'react';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import {DISTANCE, SIZES} from 'core/camera/placement';
import {deviceViewOf} from 'stage/camera/deviceView';
import {Button, Column, IconButton, Rise, Row, Segmented, SheetContent, SliderRow, useBackButton, useLayout, useTextRoom} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';
import {useCameraView} from './cameraView';

const ONE_LINE_WIDTH = 720;
const SIZE_OPTIONS = Object.entries(SIZES).map(([value, {label}]) => ({value, label}));

// A wide screen has the scene in its middle and little height, so the controls line its bottom edge.
function PlacementBar({sizes, distance, recentre, onClose}) {
    const styles = useStyles();
    const isOneLine = useTextRoom() >= ONE_LINE_WIDTH;
    useBackButton(onClose);
    return (
        <Column gap={0} style={styles.bar}>
            <Row gap={12}>
                {sizes}
                <Column grow>{isOneLine && distance}</Column>
                {recentre}
                <IconButton icon={X} label="Close" tone="textMuted" onPress={onClose} />
            </Row>
            {!isOneLine && distance}
        </Column>
    );
}

function Placement({stage, onClose}) {
    const styles = useStyles();
    const {wide, insets} = useLayout();
    const {textScale} = useTheme();
    const deviceView = deviceViewOf(stage);
    const [size, setSize] = useState(deviceView.size);
    useSyncExternalStore(stage.view.onMove, stage.view.distance);

    function resize(next) {
        deviceView.setSize(next);
        setSize(next);
    }

    const recentre = <Button small variant="soft" icon={textScale === 1 && LocateFixed} label="Recentre" onPress={deviceView.recentre} />;
    const sizes = <Segmented label="Size" options={SIZE_OPTIONS} value={size} onChange={resize} style={wide ? styles.sizesInBar : styles.sizes} />;
    const distance = (
        <SliderRow
            log
            range={DISTANCE}
            sweep={SIZES[size].sweep}
            value={deviceView.distance()}
            onChange={deviceView.setDistance}
            onCommit={deviceView.setDistance}
        />
    );
    const clear = {paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: Math.max(0, insets.bottom - 10)};
    return (
        <Rise role="region" aria-label="Place the scene" style={[styles.sheet, clear]}>
            {wide ? (
                <PlacementBar {...{sizes, distance, recentre, onClose}} />
            ) : (
                <SheetContent title="Place the scene" gap={8} actions={recentre} onClose={onClose}>
                    {sizes}
                    {distance}
                </SheetContent>
            )}
        </Rise>
    );
}

/** Size, distance and direction. It lies over the controls without dimming the scene, which is what the user is judging. */
export function PlacementSheet({stage}) {
    const {isPlacing, set} = useCameraView(stage);
    return isPlacing ? <Placement stage={stage} onClose={() => set({isPlacing: false})} /> : null;
}

const useStyles = makeStyles(({colors, radius, textScale}) => ({
    sheet: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        paddingTop: 10,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colors.surface,
    },
    bar: {paddingTop: 8, paddingBottom: 16, paddingLeft: 16, paddingRight: 8},
    sizes: {marginTop: 6},
    sizesInBar: {width: 190 * textScale},
}));
