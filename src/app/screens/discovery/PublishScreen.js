import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import Share from 'lucide-react-native/icons/share';
import {listingOf} from 'core/discovery/publishing';
import {listingFormSchema} from 'core/discovery/schema';
import {Button, Column, IconButton, LoadingState, Row, Screen, Sheet, Text} from 'app/components';
import {LoadFailure} from 'app/components/LoadFailure';
import {ScenePicture} from 'app/components/ScenePicture';
import {useFileUri} from 'app/store/useFileUri';
import {useOnline} from 'app/store/useOnline';
import {makeStyles} from 'app/theme';
import {LinkSharing} from './LinkSharing';
import {ListingFields} from './ListingFields';
import {PublishProgress} from './PublishProgress';
import {StandingNotice} from './StandingNotice';
import {usePublishing} from './usePublishing';
import {useUnpublish} from './useUnpublish';

const toFormValues = (listing) => ({...listing, tags: listing.tags.join(', ')});

function CoverPreview({view, summary}) {
    const styles = useStyles();
    const thumbnailUri = useFileUri(summary.thumbnail);
    return (
        <Row gap={12}>
            <ScenePicture uri={view?.cover ? `data:image/jpeg;base64,${view.cover}` : thumbnailUri} style={styles.cover} />
            <Column gap={2} grow>
                <Text weight={600}>Cover and opening view</Text>
                <Text variant="label" weight={400} tone="textMuted">
                    Taken from the editor. To change them, go back and move the view.
                </Text>
            </Column>
        </Row>
    );
}

function PublishForm({publishing, view, header, onUnsavedChange}) {
    const {publication, summary, standing, progress} = publishing;
    const online = useOnline();
    const unpublish = useUnpublish();
    const [sheetTitle, setSheetTitle] = useState(null);
    const form = useForm({
        mode: 'onChange',
        resolver: zodResolver(listingFormSchema),
        defaultValues: toFormValues(listingOf(publication, summary.title)),
    });
    const {handleSubmit, reset, formState} = form;
    useEffect(() => onUnsavedChange(formState.isDirty), [formState.isDirty, onUnsavedChange]);

    const submit = handleSubmit((listing) => {
        function onSuccess() {
            reset(toFormValues(listing));
            setSheetTitle('Published');
        }
        Keyboard.dismiss();
        publishing.publish({...listing, ...view}, {onSuccess});
    });

    const live = publication?.status === 'live';
    const published = live || standing === 'underReview';
    const disabled = !online || Boolean(progress) || standing === 'banned';
    const footer = (
        <>
            <PublishProgress progress={progress} error={publishing.error} />
            <Row>
                {published && <Button grow variant="danger" label="Unpublish" disabled={disabled} onPress={() => unpublish.run(publication)} />}
                <Button grow label={published ? 'Publish again' : 'Publish'} disabled={disabled} onPress={() => submit()} />
            </Row>
        </>
    );

    return (
        <Screen scroll footer={footer} actions={live && <IconButton icon={Share} label="Share" onPress={() => setSheetTitle('Share')} />} {...header}>
            <StandingNotice {...{standing, publication}} />
            <CoverPreview {...{view, summary}} />
            <ListingFields form={form} editable={!progress} />
            {live && sheetTitle && (
                <Sheet title={sheetTitle} subtitle={publication.title} onClose={() => setSheetTitle(null)}>
                    <LinkSharing publication={publication} />
                </Sheet>
            )}
        </Screen>
    );
}

/** `view` is the editor's `{cover, viewpoint}`, with the cover as base64. */
export function PublishScreen({sceneId, view, backLabel, onBack, onUnsavedChange}) {
    const publishing = usePublishing(sceneId);
    const header = {title: 'Publish', backLabel, onBack};
    if (publishing.ready) {
        return <PublishForm {...{publishing, view, header, onUnsavedChange}} />;
    }
    return (
        <Screen scroll {...header}>
            {publishing.loadError ? <LoadFailure what="Publishing" error={publishing.loadError} onRetry={publishing.reload} /> : <LoadingState />}
        </Screen>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    cover: {width: 136, aspectRatio: 4 / 3, borderRadius: radius.field, borderWidth: 1, borderColor: colors.border},
}));
