import {signUpSchema} from 'core/account/schema';
import {Button, Column, FieldError, useBackButton} from 'app/components';
import {useSubmittedForm} from 'app/components/useSubmittedForm';
import {DisplayNameField, EmailField, NewPasswordField} from './fields';

export function SignUpForm({typed, onSubmit, onBack}) {
    const form = useSubmittedForm({schema: signUpSchema, defaultValues: typed, onSubmit});
    const leave = () => onBack(form.getValues());
    useBackButton(leave);
    return (
        <Column gap={16}>
            <DisplayNameField form={form} next="email" />
            <EmailField form={form} next="password" />
            <NewPasswordField form={form} />
            <FieldError message={form.error} />
            <Column>
                <Button label="Create account" busy={form.busy} onPress={form.submit} />
                <Button label="I have an account" variant="secondary" onPress={leave} />
            </Column>
        </Column>
    );
}
