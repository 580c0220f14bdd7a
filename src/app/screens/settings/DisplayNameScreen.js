import {profileSchema} from 'core/account/schema';
import {textLength} from 'core/fields';
import {LIMITS} from 'core/limits';
import {Button, FieldError, Screen} from 'app/components';
import {useSubmittedForm} from 'app/components/useSubmittedForm';
import {useSession} from 'app/store/session';
import {DisplayNameField} from '../signIn/fields';

export function DisplayNameScreen({onBack}) {
    const {user, rename} = useSession();
    const form = useSubmittedForm({schema: profileSchema, defaultValues: {displayName: user.displayName}, onSubmit: (fields) => rename(fields).then(onBack)});
    return (
        <Screen scroll title="Display name" backLabel="Settings" onBack={onBack}>
            <DisplayNameField form={form} autoFocus note={`${textLength(form.watch('displayName').trim())}/${LIMITS.displayNameLength}`} />
            <FieldError message={form.error} />
            <Button label="Save" busy={form.busy} onPress={form.submit} />
        </Screen>
    );
}
