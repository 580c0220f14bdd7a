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

export const signedOutRoutes = {SignIn: SignInRoute, ResetPassword: ResetPasswordRoute};

export const accountRoutes = {};
