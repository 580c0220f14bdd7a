import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import {PASSWORD_LENGTH} from 'core/account/schema';
import {FormField} from 'app/components';

/** A field of a `useSubmittedForm`. Its return key goes on to the field named `next`, or else submits. */
export function ChainedField({form, next, ...rest}) {
    const returnKey = next ? {enterKeyHint: 'next', onSubmitEditing: () => form.setFocus(next)} : {enterKeyHint: 'go', onSubmitEditing: form.submit};
    return <FormField control={form.control} submitBehavior="submit" {...returnKey} {...rest} />;
}

export const EmailField = (props) => (
    <ChainedField
        name="email"
        label="E-mail"
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
    />
);

export const DisplayNameField = (props) => (
    <ChainedField
        name="displayName"
        label="Display name"
        icon={UserRound}
        hint="Others see it on what you publish and in multiplayer."
        autoCorrect={false}
        {...props}
    />
);

export const PasswordField = (props) => <ChainedField name="password" label="Password" icon={Lock} secret autoComplete="current-password" {...props} />;

export const NewPasswordField = (props) => <PasswordField autoComplete="new-password" hint={`At least ${PASSWORD_LENGTH.min} characters.`} {...props} />;
