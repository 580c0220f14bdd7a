import {signUpSchema} from 'core/account/schema';
import {Button, Column, FieldError} from 'app/components';
import {useSubmittedForm} from 'app/components/useSubmittedForm';
import {DisplayNameField, EmailField, NewPasswordField} from './fields';

export function SignUpForm({email, onSubmit, onBack}) {
    const form = useSubmittedForm({schema: signUpSchema, defaultValues: {displayName: '', email, password: ''}, onSubmit});
    return (
        <Column gap={16}>
            <DisplayNameField form={form} next="email" />
            <EmailField form={form} next="password" />
            <NewPasswordField form={form} />
            <FieldError message={form.error} />
            <Column>
                <Button label="Create account" busy={form.busy} onPress={form.submit} />
                <Button label="I have an account" variant="secondary" onPress={() => onBack(form.getValues('email'))} />
            </Column>
        </Column>
    );
}
