import {useState} from 'react';
import {View} from 'react-native';
import {useQuery} from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {createScene} from 'core/scene';
import {clockOf, dayOf} from 'core/sync/times';
import {copyTitle} from 'core/sync/titles';
import {captureStage} from 'stage/capture';
import {Button, Column, Header, LoadingState, Row, Screen, Text, useAction, useLayout, useTextRoom, useToast} from 'app/components';
import {LoadFailure} from 'app/components/LoadFailure';
import {usePorts} from 'app/providers/PortsProvider';
import {useServices} from 'app/providers/ServicesProvider';
import {makeStyles} from 'app/theme';
import {ClearArea, Viewport, useStage} from 'app/viewport';
import {originOf} from './versionWords';

const ROOM_FOR_ICONS = 300;

function VersionView({sceneId, item, entries, header, onDone}) {
    const styles = useStyles();
    const {assets, history, library} = useServices();
    const {snapshots} = usePorts();
    const {insets} = useLayout();
    const roomy = useTextRoom() >= ROOM_FOR_ICONS;
    const toast = useToast();
    const [scene] = useState(() => createScene(entries));
    const stage = useStage(scene, assets.loaderFor({type: 'own'}));
    const {title} = scene.settings();

    const taking = useAction(async (way) => {
        const version = {entries, thumbnail: await captureStage(stage, snapshots).catch(() => null)};
        await (way === 'restore' ? history.restore(sceneId, version) : library.create({...version, title: copyTitle(title)}));
        toast.show(way === 'restore' ? `Restored “${title}”` : `Made a copy of “${title}”`);
        onDone();
    });
    const buttonFor = (way, icon) => ({grow: true, icon: roomy && icon, busy: taking.input === way, disabled: taking.busy, onPress: () => taking.run(way)});

    return (
        <Viewport stage={stage}>
            {header}
            <ClearArea />
            <View style={[styles.panel, {paddingBottom: Math.max(16, insets.bottom)}]}>
                <Column gap={2}>
                    <Text variant="heading" numberOfLines={1}>
                        {title}
                    </Text>
                    <Text variant="label" weight={400} tone="textMuted" numberOfLines={1}>
                        {originOf(item)}
                    </Text>
                    <Text variant="label" weight={400} tone="textMuted">
                        {item.current ? 'This is the latest synced version.' : 'Restoring it keeps every other version in History.'}
                    </Text>
                </Column>
                <Row gap={12}>
                    <Button variant="secondary" label="Make a copy" {...buttonFor('copy', Copy)} />
                    {!item.current && <Button label="Restore" {...buttonFor('restore', RotateCcw)} />}
                </Row>
            </View>
        </Viewport>
    );
}

/** An earlier version, to look around, restore or copy. */
export function VersionScreen({sceneId, item, backLabel, onBack, onDone}) {
    const {history} = useServices();
    const {
        data: entries,
        error,
        refetch,
    } = useQuery({queryKey: ['version', sceneId, item.id], queryFn: () => history.read(sceneId, item.id), staleTime: Infinity, gcTime: 0});
    const header = <Header title={`${dayOf(item.createdAt)}, ${clockOf(item.createdAt)}`} {...{backLabel, onBack}} />;
    return entries ? (
        <VersionView {...{sceneId, item, entries, header, onDone}} />
    ) : (
        <Screen scroll header={header}>
            {error ? <LoadFailure what="History" error={error} onRetry={refetch} /> : <LoadingState />}
        </Screen>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    panel: {
        width: '100%',
        maxWidth: 600,
        alignSelf: 'center',
        padding: 16,
        gap: 16,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
}));
