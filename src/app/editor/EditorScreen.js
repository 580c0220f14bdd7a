import {useCallback, useEffect, useMemo, useRef} from 'react';
import {Button, ErrorState, LoadingState, Notice, Screen, SyncBadge, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useOpened} from 'app/providers/useOpened';
import {useSceneSummary} from 'app/store/useSceneSummary';
import {Editor} from './Editor';

// A slow download mustn't hold up a save for the sake of its thumbnail.
const LOAD_PATIENCE_MS = 3000;

function noticeFor(summary, choose) {
    if (summary?.syncState === 'conflict') {
        return <Notice tone="warning" message="Edited in two places" detail="Your changes are kept here until you choose." action={choose} />;
    }
    return summary?.problem ? <Notice tone="warning" message={summary.problem} /> : null;
}

function OwnSceneEditor({sceneId, opened, onBack, onNavigate}) {
    const {assets} = useServices();
    const toast = useToast();
    const summary = useSceneSummary(sceneId);
    const loader = useMemo(() => assets.loaderFor({type: 'own'}), [assets]);
    const pictureStale = useRef(false);
    const leaving = useRef(false);
    useEffect(() => opened.onError(toast.error), [opened, toast]);
    useEffect(() => opened.scene.subscribe(({source}) => (pictureStale.current ||= source === 'user' || source === 'undo')), [opened]);

    async function save(editor) {
        let patience;
        await Promise.race([editor.stage.whenReady(), new Promise((resolve) => (patience = setTimeout(resolve, LOAD_PATIENCE_MS)))]);
        clearTimeout(patience);
        pictureStale.current = false;
        const thumbnail = await editor.capture().catch(toast.error);
        await opened.save({thumbnail: thumbnail ?? undefined});
    }

    async function leave(editor) {
        if (leaving.current) {
            return;
        }
        leaving.current = true;
        if (pictureStale.current) {
            await save(editor).catch(toast.error);
        }
        // If another screen has opened meanwhile, the editor stays.
        leaving.current = false;
        onBack();
    }

    const choose = {label: 'Choose', onPress: () => onNavigate('Conflict', {sceneId})};
    return (
        <Editor
            {...{sceneId, loader, onNavigate}}
            scene={opened.scene}
            status={summary && <SyncBadge state={summary.syncState} />}
            notice={noticeFor(summary, choose)}
            onSave={save}
            onBack={leave}
        />
    );
}

export function EditorScreen({sceneId, onBack, onNavigate}) {
    const {library} = useServices();
    const {value: opened, error, retry} = useOpened(useCallback(() => library.open(sceneId), [library, sceneId]));
    if (opened) {
        return <OwnSceneEditor {...{sceneId, opened, onBack, onNavigate}} />;
    }
    return (
        <Screen scroll title="Scene" backLabel="Library" onBack={onBack}>
            {error ? (
                <ErrorState title="This scene couldn’t be opened" error={error} onRetry={retry}>
                    <Button variant="secondary" label="Back to Library" onPress={() => onBack()} />
                </ErrorState>
            ) : (
                <LoadingState message="Opening the scene" />
            )}
        </Screen>
    );
}
