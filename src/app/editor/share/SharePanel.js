import {fromByteArray} from 'base64-js';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import {listingOf} from 'core/discovery/publishing';
import {COVER_SIZE} from 'core/discovery/schema';
import {Button, Card, ListRow, Skeleton, useAction} from 'app/components';
import {LinkSharing} from 'app/screens/discovery/LinkSharing';
import {PublishProgress} from 'app/screens/discovery/PublishProgress';
import {StandingNotice} from 'app/screens/discovery/StandingNotice';
import {usePublishing} from 'app/screens/discovery/usePublishing';
import {useOnline} from 'app/store/useOnline';
import {useEditor} from '../hooks';
import {Panel} from '../Panel';

/** Saves the scene, and gives the cover and opening view that the editor shows now. */
async function takeView(editor) {
    await editor.save();
    const picture = await editor.capture({...COVER_SIZE, framed: false});
    return {viewpoint: editor.stage.view.viewpoint(), ...(picture && {cover: fromByteArray(picture)})};
}

export function SharePanel() {
    const editor = useEditor();
    const online = useOnline();
    const publishing = usePublishing(editor.sceneId);
    const {ready, loadError, publication, summary, standing} = publishing;
    const openForm = useAction(async () => editor.navigate('Publish', {sceneId: editor.sceneId, view: await takeView(editor)}));
    const makeLink = useAction(async () => publishing.publish({...listingOf(publication, summary.title), visibility: 'link', ...(await takeView(editor))}));
    const disabled = !online || openForm.busy || makeLink.busy || Boolean(publishing.progress);

    const published = ready && standing !== 'unpublished' && standing !== 'banned';
    const update = <Button small variant="plain" label="Update or unpublish" disabled={disabled} onPress={openForm.run} />;

    return (
        <Panel title="Share" gap={12} actions={published && update}>
            <PublishProgress progress={publishing.progress} error={publishing.error ?? loadError} />
            {!ready && !loadError && <Skeleton height={130} radius="card" />}
            <StandingNotice {...{standing, publication}} />
            {publication?.status === 'live' && <LinkSharing publication={publication} />}
            {ready && standing === 'unpublished' && (
                <Card rows>
                    <ListRow
                        chevron
                        icon={Globe}
                        label="Publish to Discovery"
                        hint="Everyone can find, play and collect it."
                        disabled={disabled}
                        onPress={openForm.run}
                    />
                    <ListRow
                        icon={Link}
                        label="Publish link-only"
                        hint="Not listed. Anyone with the link can play it."
                        disabled={disabled}
                        onPress={makeLink.run}
                    />
                </Card>
            )}
        </Panel>
    );
}
