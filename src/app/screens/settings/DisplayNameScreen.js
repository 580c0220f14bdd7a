import {useEffect} from 'react';
import {profileSchema} from 'core/account/schema';
import {textLength} from 'core/fields';
import {LIMITS} from 'core/limits';
import {Button, FieldError, Screen} from 'app/components';
import {useSubmittedForm} from 'app/components/useSubmittedForm';
import {useSession} from 'app/store/session';
import {DisplayNameField} from '../signIn/fields';

export function DisplayNameScreen({backLabel, onBack, onUnsavedChange}) {
    const {user, rename} = useSession();
    const form = useSubmittedForm({
        schema: profileSchema,
        defaultValues: {displayName: user.displayName},
        async onSubmit(fields) {
            await rename(fields);
            onUnsavedChange(false);
            onBack();
        },
    });
    const typed = form.watch('displayName').trim();
    useEffect(() => onUnsavedChange(typed !== user.displayName), [typed, user.displayName, onUnsavedChange]);
    return (
        <Screen scroll title="Display name" {...{backLabel, onBack}}>
            <DisplayNameField form={form} autoFocus note={`${textLength(typed)} of ${LIMITS.displayNameLength}`} />
            <FieldError message={form.error} />
            <Button label="Save" busy={form.busy} onPress={form.submit} />
        </Screen>
    );
}
