import {useState, useSyncExternalStore} from 'react';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {DISTANCE, SIZES} from 'core/camera/placement';
import {deviceViewOf} from 'stage/camera/deviceView';
import {Button, Rise, Segmented, SheetContent, SliderRow, useLayout} from 'app/components';
import {makeStyles} from 'app/theme';
import {useCameraView} from './cameraView';

const SIZE_OPTIONS = Object.entries(SIZES).map(([value, {label}]) => ({value, label}));

function Placement({stage, onClose}) {
    const styles = useStyles();
    const {wide, insets} = useLayout();
    const deviceView = deviceViewOf(stage);
    const [size, setSize] = useState(deviceView.size);
    useSyncExternalStore(stage.view.onMove, stage.view.distance);
    const place = wide
        ? [styles.card, {right: insets.right + 68, bottom: Math.max(12, insets.bottom)}]
        : [styles.sheet, {paddingBottom: Math.max(0, insets.bottom - 12)}];

    function resize(next) {
        deviceView.setSize(next);
        setSize(next);
    }

    const recentre = <Button small variant="soft" icon={LocateFixed} label="Recentre" onPress={deviceView.recentre} />;
    return (
        <Rise role="region" aria-label="Place the scene" style={place}>
            <SheetContent title="Place the scene" gap={8} actions={recentre} onClose={onClose}>
                <Segmented label="Size" options={SIZE_OPTIONS} value={size} onChange={resize} style={styles.sizes} />
                <SliderRow
                    log
                    range={DISTANCE}
                    sweep={SIZES[size].sweep}
                    value={deviceView.distance()}
                    onChange={deviceView.setDistance}
                    onCommit={deviceView.setDistance}
                />
            </SheetContent>
        </Rise>
    );
}

/** Size, distance and direction. It lies over the controls without dimming the scene, which is what the user is judging. */
export function PlacementSheet({stage}) {
    const {isPlacing, set} = useCameraView(stage);
    return isPlacing ? <Placement stage={stage} onClose={() => set({isPlacing: false})} /> : null;
}

const useStyles = makeStyles(({colors, radius}) => {
    const floating = {position: 'absolute', paddingTop: 10, backgroundColor: colors.surface};
    return {
        sheet: {...floating, left: 0, right: 0, bottom: 0, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet},
        card: {...floating, width: 360, borderRadius: radius.sheet, borderWidth: 1, borderColor: colors.border},
        sizes: {marginTop: 6},
    };
});
