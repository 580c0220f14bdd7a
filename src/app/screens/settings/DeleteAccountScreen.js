import Box from 'lucide-react-native/icons/box';
import Globe from 'lucide-react-native/icons/globe';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import {accountDeletionSchema} from 'core/account/schema';
import {Button, Card, FieldError, ListRow, Screen, Text, useDialogs} from 'app/components';
import {useSubmittedForm} from 'app/components/useSubmittedForm';
import {useServices} from 'app/providers/ServicesProvider';
import {useSession} from 'app/store/session';
import {PasswordField} from '../signIn/fields';

export function DeleteAccountScreen({backLabel, onBack}) {
    const {ports, repositories} = useServices();
    const {user, forgetDeleted} = useSession();
    const dialogs = useDialogs();
    const form = useSubmittedForm({
        schema: accountDeletionSchema,
        defaultValues: {password: ''},
        async onSubmit(fields) {
            const message = `${user.email} and everything in it will be gone for good.`;
            if (await dialogs.confirm({title: 'Delete your account?', message, confirmLabel: 'Delete', destructive: true})) {
                await ports.api.delete('/account', fields);
                repositories.eraseOnClose();
                await forgetDeleted();
            }
        },
    });
    return (
        <Screen scroll title="Delete account" {...{backLabel, onBack}}>
            <Text role="heading" variant="title">
                This can’t be undone
            </Text>
            <Card rows>
                <ListRow icon={Box} label="Your scenes and files are erased" hint="On the server and on this device. Export what you want to keep first." />
                <ListRow icon={Globe} label="What you published comes down" hint="Its links stop working. Remixes stay with the people who made them." />
                <ListRow icon={MonitorSmartphone} label="Every device is signed out" hint="Your headset too." />
            </Card>
            <PasswordField form={form} />
            <FieldError message={form.error} />
            <Button label="Delete my account" variant="danger" icon={Trash} busy={form.busy} onPress={form.submit} />
        </Screen>
    );
}
