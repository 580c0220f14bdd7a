import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import RectangleGoggles from 'lucide-react-native/icons/rectangle-goggles';
import {Column, Icon, Logo, Notice, Row, Screen, Text, useLayout} from 'app/components';
import hero from './hero.png';
import {SignInForm} from './SignInForm';
import {SignUpForm} from './SignUpForm';

const FAREWELLS = {
    expired: {message: 'You were signed out', detail: 'Any unsent work is kept on this device. Sign in again to sync it.'},
    deleted: {tone: 'success', message: 'Your account was deleted'},
};

/** Signs in or creates an account. The picture takes whatever room the form leaves. */
export function SignInScreen({farewell, onSignIn, onSignUp, onForgotPassword}) {
    const {wide, height} = useLayout();
    const [{creating, typed}, setForm] = useState({creating: false, typed: {displayName: '', email: farewell?.email ?? '', password: ''}});
    const switchForm = (values) => setForm({creating: !creating, typed: {...typed, ...values}});

    return (
        <Screen scroll contentStyle={[styles.content, wide && styles.sideBySide]}>
            <View style={[styles.picture, {maxHeight: height}]}>
                <Image aria-hidden source={hero} resizeMode="contain" style={styles.image} />
            </View>
            <Column gap={20} style={wide && styles.side}>
                <Column center gap={6}>
                    <Row gap={10}>
                        <Logo size={48} />
                        <Text role="heading" variant="display">
                            Scenelark
                        </Text>
                    </Row>
                    <Text tone="textMuted" center>
                        Create, collect and play 3D scenes.
                    </Text>
                </Column>
                {farewell && !creating && <Notice {...FAREWELLS[farewell.cause]} />}
                {creating ? (
                    <SignUpForm typed={typed} onSubmit={onSignUp} onBack={switchForm} />
                ) : (
                    <SignInForm typed={typed} onSubmit={onSignIn} onForgot={onForgotPassword} onCreate={switchForm} />
                )}
                <Row center style={styles.footnote}>
                    <Icon as={RectangleGoggles} size={18} tone="textMuted" />
                    <Text variant="label" tone="textMuted" style={styles.shrink}>
                        {creating ? 'One account for phone, tablet and headset' : 'Use the same account as on your headset'}
                    </Text>
                </Row>
            </Column>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {maxWidth: 460, paddingHorizontal: 24, paddingTop: 4, gap: 4},
    sideBySide: {maxWidth: 980, flexDirection: 'row', gap: 40, paddingTop: 16},
    picture: {flex: 1, minHeight: 72},
    image: {position: 'absolute', width: '100%', height: '100%'},
    side: {width: 342, alignSelf: 'center'},
    footnote: {paddingVertical: 4},
    shrink: {flexShrink: 1},
});
