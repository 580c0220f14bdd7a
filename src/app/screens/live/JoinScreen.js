import {StyleSheet} from 'react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {codeIn, joinForm} from 'core/live/codes';
import {Avatar, Button, Column, FormField, IconButton, Row, Screen, Text, useToast} from 'app/components';
import {useSubmittedForm} from 'app/components/useSubmittedForm';
import {usePorts} from 'app/providers/PortsProvider';
import {useSession} from 'app/store/session';
import {useOnline} from 'app/store/useOnline';
import {useTheme} from 'app/theme';
import {Company} from './Company';
import {NeedsConnection} from './NeedsConnection';

/** Asks for a session's code. `onJoin(code)` rejects with why it can't be joined. */
export function JoinScreen({onJoin, onBack}) {
    const {clipboard} = usePorts();
    const {type} = useTheme();
    const toast = useToast();
    const online = useOnline();
    const name = useSession((state) => state.user?.displayName ?? '');
    const {control, setValue, submit, busy, error} = useSubmittedForm({schema: joinForm, defaultValues: {code: ''}, onSubmit: ({code}) => onJoin(code)});
    const paste = async () => setValue('code', codeIn(await clipboard.paste()), {shouldValidate: true});

    return (
        <Screen scroll title="Multiplayer" onBack={onBack}>
            <Column gap={8} style={styles.intro}>
                <Company />
                <Text role="heading" variant="display">
                    Join a session
                </Text>
                <Text tone="textMuted">Enter the host’s code to build and play in their scene, live.</Text>
            </Column>
            {!online && <NeedsConnection />}
            <FormField
                autoFocus
                name="code"
                label="Session code"
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
                enterKeyHint="go"
                hint="Six letters and digits"
                inputStyle={[styles.code, {fontFamily: type.display.fontFamily}]}
                trailing={
                    <IconButton icon={ClipboardPaste} label="Paste the code" tone="accent" onPress={() => paste().catch(toast.error)} style={styles.paste} />
                }
                onSubmitEditing={submit}
                {...{control, error}}
            />
            <Button label="Join" busy={busy} disabled={!online} onPress={submit} />
            <Row center>
                <Avatar name={name} size={24} />
                <Text variant="label" weight={400} tone="textMuted" style={styles.name}>
                    The others see you as {name}
                </Text>
            </Row>
            <Text variant="label" weight={400} tone="textMuted" center style={styles.hosting}>
                To host, open one of your scenes and choose Multiplayer, then Start Session.
            </Text>
        </Screen>
    );
}

const styles = StyleSheet.create({
    intro: {paddingVertical: 8},
    name: {flexShrink: 1},
    // Six wide letters fit a phone at no larger size.
    code: {minHeight: 64, fontSize: 28, letterSpacing: 8, paddingLeft: 4},
    paste: {marginRight: 8},
    hosting: {marginTop: 'auto', paddingHorizontal: 24},
});
