import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {zodResolver} from '@hookform/resolvers/zod';
import FileArchive from 'lucide-react-native/icons/file-archive';
import {useForm} from 'react-hook-form';
import {messageOf} from 'core/errors';
import {importArchive} from 'core/export/archive/importArchive';
import {titleForm} from 'core/sync/titles';
import {Button, Column, Divider, FormField, Sheet, useLayout, useToast} from 'app/components';
import {FileTaskStatus} from 'app/export/FileTaskStatus';
import {useFileTask} from 'app/export/useFileTask';
import {useServices} from 'app/providers/ServicesProvider';
import {templateContent} from 'app/templates/templateContent';
import {TemplateChoices} from './TemplateChoices';

/** It stays mounted while closed, so a title that was typed is still there when it opens again. */
export function NewSceneSheet({open, onClose, onCreated}) {
    const {library, assets, ports} = useServices();
    const toast = useToast();
    const {short} = useLayout();
    const importing = useFileTask();
    const [template, setTemplate] = useState(null);
    const {control, formState, getValues, handleSubmit, reset, setError} = useForm({resolver: zodResolver(titleForm), defaultValues: {title: ''}});
    const busy = formState.isSubmitting || Boolean(importing.task);

    function close() {
        importing.cancel();
        importing.dismiss();
        onClose();
    }

    function finish(sceneId) {
        reset({title: ''});
        setTemplate(null);
        close();
        onCreated(sceneId);
    }

    function choose(next) {
        // A title that the user typed stays.
        if (['', template?.title].includes(getValues('title').trim())) {
            reset({title: next?.title ?? ''});
        }
        setTemplate(next);
    }

    const create = handleSubmit(async ({title}) => {
        try {
            finish(await library.create({title, ...(template && (await templateContent(template, {assets, ports})))}));
        } catch (error) {
            setError('title', {message: messageOf(error)});
        }
    });
    const submit = () => !busy && create();

    async function pickArchive() {
        const [picked] = await ports.pickers.pickFiles({multiple: false});
        if (picked) {
            await importing.run('Importing the archive', async ({scratchPath, ...options}) =>
                finish(await importArchive(picked, {files: ports.files, assets, library, scratchPath}, options)),
            );
        }
    }

    // The title stands beside Create, so both stay in sight above the keyboard.
    const footer = (
        <>
            <Divider style={styles.line} />
            <FileTaskStatus {...importing} />
            <Column gap={8} style={short && styles.oneLine}>
                <View style={short && styles.title}>
                    <FormField
                        hideLabel={short}
                        control={control}
                        name="title"
                        label="Title"
                        placeholder="Name your scene"
                        enterKeyHint="done"
                        onSubmitEditing={submit}
                    />
                </View>
                <Button label="Create" busy={formState.isSubmitting} disabled={busy} onPress={submit} />
            </Column>
        </>
    );
    const actions = <Button small variant="plain" icon={FileArchive} label="Import archive" disabled={busy} onPress={() => pickArchive().catch(toast.error)} />;

    return (
        open && (
            <Sheet title="New Scene" onClose={close} {...{actions, footer}}>
                <TemplateChoices value={template} onChange={choose} />
            </Sheet>
        )
    );
}

const styles = StyleSheet.create({
    line: {marginHorizontal: -16, marginTop: -4, marginBottom: 4},
    oneLine: {flexDirection: 'row', alignItems: 'flex-start'},
    title: {flex: 1},
});
