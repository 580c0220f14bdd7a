import {useState} from 'react';
import {View} from 'react-native';
import {useMutation, useQuery} from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {createScene} from 'core/scene';
import {clockOf, dayOf} from 'core/sync/times';
import {copyTitle} from 'core/sync/titles';
import {captureStage} from 'stage/capture';
import {Button, Column, ErrorState, Header, LoadingState, Row, Screen, Text, useLayout, useToast} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {useServices} from 'app/providers/ServicesProvider';
import {makeStyles} from 'app/theme';
import {ClearArea, Viewport, useStage} from 'app/viewport';
import {originOf} from './versionWords';

function VersionView({sceneId, item, entries, header, onDone}) {
    const styles = useStyles();
    const {assets, history, library} = useServices();
    const {snapshots} = usePorts();
    const {insets} = useLayout();
    const toast = useToast();
    const [scene] = useState(() => createScene(entries));
    const stage = useStage(scene, assets.loaderFor({type: 'own'}));
    const {title} = scene.settings();

    const withPicture = (action, outcome) => ({
        mutationFn: async () => action({entries, thumbnail: await captureStage(stage, snapshots).catch(() => null)}),
        onSuccess() {
            toast.show(outcome);
            onDone();
        },
        onError: toast.error,
    });
    const restore = useMutation(withPicture((version) => history.restore(sceneId, version), `Restored “${title}”`));
    const copy = useMutation(withPicture((version) => library.create({...version, title: copyTitle(title)}), `Made a copy of “${title}”`));

    return (
        <Viewport stage={stage}>
            {header}
            <ClearArea />
            <View style={[styles.panel, {paddingBottom: Math.max(16, insets.bottom)}]}>
                <Column gap={2}>
                    <Text variant="heading" numberOfLines={1}>
                        {title}
                    </Text>
                    <Text variant="label" weight={400} tone="textMuted">
                        {`${originOf(item)}. ${item.current ? 'This is the latest synced version.' : 'Restoring it keeps every other version in History.'}`}
                    </Text>
                </Column>
                <Row gap={12}>
                    <Button
                        grow
                        icon={Copy}
                        variant="secondary"
                        label="Make a copy"
                        busy={copy.isPending}
                        disabled={restore.isPending}
                        onPress={() => copy.mutate()}
                    />
                    {!item.current && (
                        <Button grow icon={RotateCcw} label="Restore" busy={restore.isPending} disabled={copy.isPending} onPress={() => restore.mutate()} />
                    )}
                </Row>
            </View>
        </Viewport>
    );
}

/** An earlier version, to look around, restore or copy. */
export function VersionScreen({sceneId, item, onBack, onDone}) {
    const {history} = useServices();
    const {
        data: entries,
        error,
        refetch,
    } = useQuery({queryKey: ['version', sceneId, item.id], queryFn: () => history.read(sceneId, item.id), staleTime: Infinity, gcTime: 0});
    const header = <Header title={`${dayOf(item.createdAt)}, ${clockOf(item.createdAt)}`} backLabel="History" onBack={onBack} />;
    return entries ? (
        <VersionView {...{sceneId, item, entries, header, onDone}} />
    ) : (
        <Screen scroll header={header}>
            {error ? <ErrorState title="This version couldn’t be loaded" error={error} onRetry={refetch} /> : <LoadingState />}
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
        backgroundColor: colors.surface,
    },
}));
