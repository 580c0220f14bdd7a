import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {messageOf} from 'core/errors';
import {titleForm} from 'core/sync/titles';
import {Button, FormField, Sheet} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';

/** It stays mounted while closed, so a title that was typed is still there when it opens again. */
export function NewSceneSheet({open, onClose, onCreated}) {
    const {library} = useServices();
    const {control, formState, handleSubmit, reset, setError} = useForm({resolver: zodResolver(titleForm), defaultValues: {title: ''}});
    const {isSubmitting} = formState;

    const create = handleSubmit(async ({title}) => {
        try {
            const sceneId = await library.create({title});
            reset();
            onClose();
            onCreated(sceneId);
        } catch (error) {
            setError('title', {message: messageOf(error)});
        }
    });
    const submit = () => !isSubmitting && create();

    return (
        open && (
            <Sheet title="New Scene" onClose={onClose} footer={<Button label="Create" busy={isSubmitting} onPress={submit} />}>
                <FormField control={control} name="title" label="Title" placeholder="Name your scene" autoFocus enterKeyHint="done" onSubmitEditing={submit} />
            </Sheet>
        )
    );
}
