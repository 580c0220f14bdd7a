import {passwordChangeSchema} from 'core/account/schema';
import {Button, FieldError, Screen, Text, useToast} from 'app/components';
import {useSubmittedForm} from 'app/components/useSubmittedForm';
import {useSession} from 'app/store/session';
import {NewPasswordField, PasswordField} from '../signIn/fields';

export function ChangePasswordScreen({backLabel, onBack}) {
    const {changePassword} = useSession();
    const toast = useToast();
    const form = useSubmittedForm({
        schema: passwordChangeSchema,
        defaultValues: {currentPassword: '', newPassword: ''},
        async onSubmit(fields) {
            await changePassword(fields);
            toast.show('Password changed');
            onBack();
        },
    });
    return (
        <Screen scroll title="Password" {...{backLabel, onBack}}>
            <Text tone="textMuted">A new password signs out your other devices, your headset too. This one stays signed in.</Text>
            <PasswordField form={form} name="currentPassword" label="Current password" next="newPassword" autoFocus />
            <NewPasswordField form={form} name="newPassword" label="New password" />
            <FieldError message={form.error} />
            <Button label="Change password" busy={form.busy} onPress={form.submit} />
        </Screen>
    );
}
