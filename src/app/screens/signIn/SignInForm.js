import {StyleSheet, View} from 'react-native';
import {signInSchema} from 'core/account/schema';
import {Button, Column, FieldError, Row, Text, Touchable} from 'app/components';
import {useSubmittedForm} from 'app/components/useSubmittedForm';
import {EmailField, PasswordField} from './fields';

export function SignInForm({email, onSubmit, onForgot, onCreate}) {
    const form = useSubmittedForm({schema: signInSchema, defaultValues: {email, password: ''}, onSubmit});
    const withEmail = (go) => () => go(form.getValues('email'));
    return (
        <View>
            <Column gap={16}>
                <EmailField form={form} next="password" />
                <PasswordField form={form} hideError />
            </Column>
            <Row gap={12} style={styles.beneath}>
                <FieldError message={form.formState.errors.password?.message ?? form.error} style={styles.error} />
                <Touchable label="Forgot password?" onPress={withEmail(onForgot)} style={styles.forgot}>
                    <Text variant="label" weight={600} tone="accent">
                        Forgot password?
                    </Text>
                </Touchable>
            </Row>
            <Column>
                <Button label="Sign in" busy={form.busy} onPress={form.submit} />
                <Button label="Create account" variant="secondary" onPress={withEmail(onCreate)} />
            </Column>
        </View>
    );
}

const styles = StyleSheet.create({
    beneath: {justifyContent: 'flex-end', marginBottom: 8},
    error: {flex: 1, paddingVertical: 8},
    forgot: {minHeight: 44, justifyContent: 'center'},
});
