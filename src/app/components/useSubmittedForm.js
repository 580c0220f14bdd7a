import {useRef} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {messageOf} from 'core/errors';

/**
 * A form whose values go to the server. A refusal that names one of its fields shows at that field; any other,
 * such as "No connection", is `error`. What was typed stays.
 */
export function useSubmittedForm({schema, defaultValues, onSubmit}) {
    const form = useForm({resolver: zodResolver(schema), defaultValues});
    const sending = useRef(false);

    async function send(values) {
        try {
            await onSubmit(values);
        } catch (error) {
            const atField = error.field in defaultValues;
            form.setError(atField ? error.field : 'root.server', {message: messageOf(error)}, {shouldFocus: atField});
        }
    }

    async function submit() {
        // The keyboard's Go key stays live while the button is busy.
        if (!sending.current) {
            sending.current = true;
            await form.handleSubmit(send)();
            sending.current = false;
        }
    }

    return {...form, submit, busy: form.formState.isSubmitting, error: form.formState.errors.root?.server?.message};
}
