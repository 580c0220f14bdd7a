import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {LIMITS, MB} from 'core/limits';
import {gaugeScene} from 'core/media/sceneLoad';
import {formatBytes, formatCount, formatNumber} from 'core/numbers';
import {problemsOf} from 'stage/media/problems';
import {Column, ProgressBar, Text, useLayout} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useEditor} from '../hooks';
import {loadOf, sceneBytes} from './measureScene';

// Measuring walks the whole scene, so it waits for a pause in the changes.
const SETTLE_MS = 250;

function useSceneLoad() {
    const {scene, stage} = useEditor();
    const {assets} = useServices();
    const [load, setLoad] = useState(() => loadOf({scene, stage}, null));

    useEffect(() => {
        let timer;
        async function measure() {
            const mine = timer;
            await stage.whenReady();
            const bytes = await sceneBytes(scene, assets);
            if (mine === timer) {
                setLoad(loadOf({scene, stage}, bytes));
            }
        }
        function measureIn(delay) {
            clearTimeout(timer);
            timer = setTimeout(measure, delay);
        }
        measureIn(0);
        const stops = [scene.subscribe, problemsOf(stage).subscribe].map((subscribe) => subscribe(() => measureIn(SETTLE_MS)));
        return () => {
            stops.forEach((stop) => stop());
            timer = clearTimeout(timer);
        };
    }, [scene, stage, assets]);

    return load;
}

/** How full the scene is, and a warning before a phone would struggle with it. */
export function SceneMeter() {
    const load = useSceneLoad();
    const {wide} = useLayout();
    const {gauges, warning} = gaugeScene(load);
    const megabytes = load.bytes === null ? '…' : formatNumber(load.bytes && Math.max(0.1, load.bytes / MB), load.bytes < 10 * MB ? 1 : 0);
    const readings = [
        {label: 'Objects', value: `${load.objects} of ${LIMITS.sceneObjects}`, ...gauges.objects},
        {label: 'Files', value: `${megabytes} of ${formatBytes(LIMITS.sceneAssetBytes)}`, ...gauges.bytes},
        {label: 'Triangles', value: formatCount(load.triangles), ...gauges.triangles},
    ];
    return (
        <Column role="group" aria-label="Scene size" gap={8} style={styles.meter}>
            <View style={[styles.readings, !wide && styles.across]}>
                {readings.map((reading) => (
                    <Column key={reading.label} gap={6} grow={!wide}>
                        <View style={wide && styles.across}>
                            <Text variant="caption" tone="textMuted">
                                {reading.label}
                            </Text>
                            <Text variant="caption" tone={reading.isHigh ? 'warning' : 'text'}>
                                {reading.value}
                            </Text>
                        </View>
                        <ProgressBar label={reading.label} value={reading.share} tone={reading.isHigh ? 'warning' : 'accent'} />
                    </Column>
                ))}
            </View>
            {Boolean(warning) && (
                <Text role="status" variant="caption" tone="warning">
                    {warning}
                </Text>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    meter: {paddingHorizontal: 16, paddingVertical: 12},
    readings: {gap: 12},
    across: {flexDirection: 'row', justifyContent: 'space-between'},
});
