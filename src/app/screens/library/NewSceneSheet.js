import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import {importArchive} from 'core/export/archive/importArchive';
import {titleForm} from 'core/sync/titles';
import {Button, Column, Divider, FormField, IconButton, Sheet, useAction, useLayout, useTextRoom} from 'app/components';
import {useSubmittedForm} from 'app/components/useSubmittedForm';
import {FileTaskStatus} from 'app/export/FileTaskStatus';
import {useFileTask} from 'app/export/useFileTask';
import {useServices} from 'app/providers/ServicesProvider';
import {templateContent} from 'app/templates/templateContent';
import {TemplateChoices} from './TemplateChoices';

const ROOM_FOR_IMPORT_LABEL = 320;

/** It stays mounted while closed, so a title that was typed is still there when it opens again. */
export function NewSceneSheet({open, onClose, onCreated}) {
    const {library, assets, ports} = useServices();
    const {short} = useLayout();
    const cramped = useTextRoom() < ROOM_FOR_IMPORT_LABEL;
    const importing = useFileTask();
    const [template, setTemplate] = useState(null);
    const form = useSubmittedForm({
        schema: titleForm,
        defaultValues: {title: ''},
        onSubmit: async ({title}) => finish(await library.create({title, ...(template && (await templateContent(template, {assets, ports})))})),
    });
    const busy = form.busy || Boolean(importing.task);

    function close() {
        importing.cancel();
        importing.dismiss();
        onClose();
    }

    function finish(sceneId) {
        form.reset({title: ''});
        setTemplate(null);
        close();
        onCreated(sceneId);
    }

    function choose(next) {
        // A title that the user typed stays.
        if (['', template?.title].includes(form.getValues('title').trim())) {
            form.reset({title: next?.title ?? ''});
        }
        setTemplate(next);
    }

    const submit = () => !busy && form.submit();

    const picking = useAction(async () => {
        const [picked] = await ports.pickers.pickFiles({multiple: false});
        if (picked) {
            await importing.run('Importing the archive', async ({scratchPath, ...options}) =>
                finish(await importArchive(picked, {files: ports.files, assets, library, scratchPath}, options)),
            );
        }
    });

    // The title stands beside Create, so both stay in sight above the keyboard.
    const footer = (
        <>
            <Divider style={styles.line} />
            <FileTaskStatus {...importing} />
            <Column gap={8} style={short && styles.oneLine}>
                <View style={short && styles.title}>
                    <FormField
                        hideLabel={short}
                        control={form.control}
                        error={form.error}
                        name="title"
                        label="Title"
                        placeholder="Name your scene"
                        enterKeyHint="done"
                        onSubmitEditing={submit}
                    />
                </View>
                <Button label="Create" busy={form.busy} disabled={busy} onPress={submit} />
            </Column>
        </>
    );
    const importer = {icon: FileArchive, label: 'Import archive', tone: 'accent', disabled: busy, onPress: picking.run};
    const actions = cramped ? <IconButton {...importer} /> : <Button small variant="plain" {...importer} />;

    return (
        open && (
            <Sheet broad fieldInFooter title="New Scene" onClose={close} {...{actions, footer}}>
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
