import {View} from 'react-native';
import {signInSchema} from 'core/account/schema';
import {Button, Column, FieldError, Row, Text, Touchable} from 'app/components';
import {useSubmittedForm} from 'app/components/useSubmittedForm';
import {makeStyles} from 'app/theme';
import {EmailField, PasswordField} from './fields';

export function SignInForm({typed: {email, password}, onSubmit, onForgot, onCreate}) {
    const styles = useStyles();
    const form = useSubmittedForm({schema: signInSchema, defaultValues: {email, password}, onSubmit});
    return (
        <View>
            <Column gap={16}>
                <EmailField form={form} next="password" />
                <PasswordField form={form} hideError />
            </Column>
            <Row wrap gap={0} style={styles.beneath}>
                <FieldError message={form.formState.errors.password?.message ?? form.error} style={styles.error} />
                <Touchable label="Forgot password?" onPress={() => onForgot(form.getValues('email'))} style={styles.forgot}>
                    <Text variant="label" weight={600} tone="accent">
                        Forgot password?
                    </Text>
                </Touchable>
            </Row>
            <Column>
                <Button label="Sign in" busy={form.busy} onPress={form.submit} />
                <Button label="Create account" variant="secondary" onPress={() => onCreate(form.getValues())} />
            </Column>
        </View>
    );
}

const useStyles = makeStyles(({target, textScale}) => ({
    beneath: {justifyContent: 'flex-end', marginBottom: 8},
    error: {flexGrow: 1, flexBasis: 160 * textScale, paddingVertical: 8, paddingRight: 12},
    forgot: {minHeight: target, justifyContent: 'center'},
}));
