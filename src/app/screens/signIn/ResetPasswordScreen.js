import {useState} from 'react';
import {StyleSheet} from 'react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {RESET_CODE, resetRequestSchema, resetSchema} from 'core/account/schema';
import {Button, Column, FieldError, IconTile, Row, Screen, Text, useAction, useLayout, useToast} from 'app/components';
import {useSubmittedForm} from 'app/components/useSubmittedForm';
import {ChainedField, EmailField, NewPasswordField} from './fields';

// On a shorter screen the icon would push the fields under the keyboard.
const ROOM_FOR_ICON = 740;

function Lead({icon, title, children}) {
    const {height} = useLayout();
    return (
        <Column center gap={6} style={styles.lead}>
            {height >= ROOM_FOR_ICON && <IconTile icon={icon} />}
            <Text role="heading" variant="title" center>
                {title}
            </Text>
            <Text tone="textMuted" center style={styles.words}>
                {children}
            </Text>
        </Column>
    );
}

function AskForCode({email, onSubmit}) {
    const form = useSubmittedForm({schema: resetRequestSchema, defaultValues: {email}, onSubmit});
    return (
        <>
            <Lead icon={KeyRound} title="Forgot your password?">
                We’ll e-mail you a code, so that you can choose a new one.
            </Lead>
            <EmailField form={form} autoFocus={!email} />
            <FieldError message={form.error} />
            <Button label="Send code" busy={form.busy} onPress={form.submit} />
        </>
    );
}

function EnterCode({email, onSubmit, onRequestCode, onChangeEmail}) {
    const toast = useToast();
    const form = useSubmittedForm({schema: resetSchema, defaultValues: {email, code: '', password: ''}, onSubmit});
    const resend = useAction(() => onRequestCode({email}).then(() => toast.show('A new code is on its way')));
    return (
        <>
            <Lead icon={MailCheck} title="Check your e-mail">
                A code is on its way to <Text weight={600}>{email}</Text>, if it has an account.
            </Lead>
            <ChainedField
                form={form}
                name="code"
                next="password"
                label="Code"
                note={`${RESET_CODE.digits} digits`}
                hint={`It works once, for ${RESET_CODE.minutes} minutes.`}
                icon={KeyRound}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
            />
            <NewPasswordField form={form} label="New password" />
            <FieldError message={form.error} />
            <Button label="Set password and sign in" busy={form.busy} onPress={form.submit} />
            <Row wrap center gap={0}>
                <Button label="Send a new code" variant="plain" busy={resend.busy} onPress={resend.run} />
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
        <Screen scroll title="Reset password" backLabel="Sign in" onBack={onBack} contentStyle={styles.content}>
            {sent ? (
                <EnterCode email={email} onSubmit={onReset} onRequestCode={onRequestCode} onChangeEmail={() => setStep({email, sent: false})} />
            ) : (
                <AskForCode email={email} onSubmit={requestCode} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({content: {maxWidth: 460, paddingHorizontal: 24}, lead: {paddingVertical: 4}, words: {width: '100%'}});
