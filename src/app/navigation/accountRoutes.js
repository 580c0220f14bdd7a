import {ChangePasswordScreen} from 'app/screens/settings/ChangePasswordScreen';
import {DeleteAccountScreen} from 'app/screens/settings/DeleteAccountScreen';
import {DisplayNameScreen} from 'app/screens/settings/DisplayNameScreen';
import {SettingsScreen} from 'app/screens/settings/SettingsScreen';
import {ResetPasswordScreen} from 'app/screens/signIn/ResetPasswordScreen';
import {SignInScreen} from 'app/screens/signIn/SignInScreen';
import {useSession} from 'app/store/session';
import {useLeavingGuard} from './useLeavingGuard';

function SignInRoute({go}) {
    const {farewell, signIn, signUp} = useSession();
    return <SignInScreen farewell={farewell} onSignIn={signIn} onSignUp={signUp} onForgotPassword={(email) => go.open('ResetPassword', {email})} />;
}

function ResetPasswordRoute({go, params}) {
    const {requestReset, resetPassword} = useSession();
    return <ResetPasswordScreen {...params} onRequestCode={requestReset} onReset={resetPassword} onBack={go.back} />;
}

const SettingsRoute = ({go}) => <SettingsScreen onOpen={go.open} {...go.leaving} />;
const DisplayNameRoute = ({go}) => <DisplayNameScreen onUnsavedChange={useLeavingGuard()} {...go.leaving} />;
const ChangePasswordRoute = ({go}) => <ChangePasswordScreen {...go.leaving} />;
const DeleteAccountRoute = ({go}) => <DeleteAccountScreen {...go.leaving} />;

export const signedOutRoutes = {SignIn: SignInRoute, ResetPassword: ResetPasswordRoute};

export const accountRoutes = {Settings: SettingsRoute, DisplayName: DisplayNameRoute, ChangePassword: ChangePasswordRoute, DeleteAccount: DeleteAccountRoute};
