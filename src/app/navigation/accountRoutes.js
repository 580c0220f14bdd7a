import {ChangePasswordScreen} from 'app/screens/settings/ChangePasswordScreen';
import {DeleteAccountScreen} from 'app/screens/settings/DeleteAccountScreen';
import {DisplayNameScreen} from 'app/screens/settings/DisplayNameScreen';
import {SettingsScreen} from 'app/screens/settings/SettingsScreen';
import {ResetPasswordScreen} from 'app/screens/signIn/ResetPasswordScreen';
import {SignInScreen} from 'app/screens/signIn/SignInScreen';
import {useSession} from 'app/store/session';

function SignInRoute({navigation}) {
    const {farewell, signIn, signUp} = useSession();
    return <SignInScreen farewell={farewell} onSignIn={signIn} onSignUp={signUp} onForgotPassword={(email) => navigation.navigate('ResetPassword', {email})} />;
}

function ResetPasswordRoute({navigation, route}) {
    const {requestReset, resetPassword} = useSession();
    return <ResetPasswordScreen email={route.params?.email} onRequestCode={requestReset} onReset={resetPassword} onBack={navigation.goBack} />;
}

const SettingsRoute = ({navigation}) => <SettingsScreen onOpen={navigation.navigate} onBack={navigation.goBack} />;

// A save may be answered after the user has left its screen, and must not then close another.
const backFrom = (navigation) => () => navigation.isFocused() && navigation.goBack();

const DisplayNameRoute = ({navigation}) => <DisplayNameScreen onBack={backFrom(navigation)} />;
const ChangePasswordRoute = ({navigation}) => <ChangePasswordScreen onBack={backFrom(navigation)} />;
const DeleteAccountRoute = ({navigation}) => <DeleteAccountScreen onBack={navigation.goBack} />;

export const signedOutRoutes = {SignIn: SignInRoute, ResetPassword: ResetPasswordRoute};

export const accountRoutes = {Settings: SettingsRoute, DisplayName: DisplayNameRoute, ChangePassword: ChangePasswordRoute, DeleteAccount: DeleteAccountRoute};
