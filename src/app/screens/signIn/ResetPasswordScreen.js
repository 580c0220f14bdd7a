import {useState} from 'react';
import KeyRound from 'lucide-react-native/icons/key-round';
import {RESET_CODE, resetRequestSchema, resetSchema} from 'core/account/schema';
import {Button, Column, FieldError, Row, Screen, Text, useToast} from 'app/components';
import {useSubmittedForm} from 'app/components/useSubmittedForm';
import {ChainedField, EmailField, NewPasswordField} from './fields';

function Lead({title, children}) {
    return (
        <Column gap={6}>
            <Text role="heading" variant="title">
                {title}
            </Text>
            <Text tone="textMuted">{children}</Text>
        </Column>
    );
}

function AskForCode({email, onSubmit}) {
    const form = useSubmittedForm({schema: resetRequestSchema, defaultValues: {email}, onSubmit});
    return (
        <>
            <Lead title="Forgot your password?">We’ll e-mail you a code, so that you can choose a new one.</Lead>
            <EmailField form={form} autoFocus={!email} />
            <FieldError message={form.error} />
            <Button label="Send code" busy={form.busy} onPress={form.submit} />
        </>
    );
}

function EnterCode({email, onSubmit, onRequestCode, onChangeEmail}) {
    const toast = useToast();
    const form = useSubmittedForm({schema: resetSchema, defaultValues: {email, code: '', password: ''}, onSubmit});
    const resend = () => onRequestCode({email}).then(() => toast.show('A new code is on its way'), toast.error);
    return (
        <>
            <Lead title="Check your e-mail">
                If <Text weight={600}>{email}</Text> has an account, a code is on its way. It works once, for {RESET_CODE.minutes} minutes.
            </Lead>
            <ChainedField
                form={form}
                name="code"
                next="password"
                label="Code"
                note={`${RESET_CODE.digits} digits`}
                icon={KeyRound}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
            />
            <NewPasswordField form={form} label="New password" />
            <FieldError message={form.error} />
            <Button label="Set password and sign in" busy={form.busy} onPress={form.submit} />
            <Row wrap center>
                <Button label="Send a new code" variant="plain" onPress={resend} />
                <Button label="Use another address" variant="plain" onPress={onChangeEmail} />
            </Row>
        </>
    );
}

export function ResetPasswordScreen({email: typedEmail = '', onRequestCode, onReset, onBack}) {
    const [{email, sent}, setStep] = useState({email: typedEmail, sent: false});

    async function requestCode(fields) {
        await onRequestCode(fields);
        setStep({email: fields.email, sent: true});
    }

    return (
        <Screen scroll title="Reset password" backLabel="Sign in" onBack={onBack}>
            {sent ? (
                <EnterCode email={email} onSubmit={onReset} onRequestCode={onRequestCode} onChangeEmail={() => setStep({email, sent: false})} />
            ) : (
                <AskForCode email={email} onSubmit={requestCode} />
            )}
        </Screen>
    );
}
