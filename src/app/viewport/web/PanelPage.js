import {useEffect} from 'react';
import {Linking, View} from 'react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import {domainOf, isSecure} from 'core/browser/address';
import {HeaderBar, Icon, IconButton, Row, Text, useBackButton, useLayout, useToast} from 'app/components';
import {makeStyles} from 'app/theme';
import {useWebPage} from './useWebPage';
import {WebPage} from './WebPage';

function PageHeader({page, onClose}) {
    const styles = useStyles();
    const toast = useToast();
    function close() {
        // A field of the page would keep the keyboard up over the scene.
        page.view.ref.current?.run?.('document.activeElement && document.activeElement.blur()');
        onClose(page.failure ? undefined : page.url);
    }
    useBackButton(page.canGoBack ? page.back : close);
    return (
        <HeaderBar>
            <IconButton icon={X} label="Back to the scene" onPress={close} />
            <Row grow gap={6} style={styles.site}>
                {isSecure(page.url) && <Icon as={Lock} size={14} tone="textMuted" />}
                <Text role="heading" variant="heading" numberOfLines={1} ellipsizeMode="head">
                    {domainOf(page.url)}
                </Text>
            </Row>
            {page.canGoBack && <IconButton icon={ArrowLeft} label="Previous page" onPress={page.back} />}
            <IconButton icon={RotateCw} label="Reload" onPress={page.reload} />
            <IconButton icon={ExternalLink} label="Open in your browser" onPress={() => Linking.openURL(page.url).catch(toast.error)} />
        </HeaderBar>
    );
}

/** A Web Panel's page. It is the same web view in the scene and when it `isFlat`, so the page keeps its state. */
export function PanelPage({url, isFlat, onShown, onError, onClose}) {
    const styles = useStyles();
    const {insets} = useLayout();
    const page = useWebPage(url);
    const hasFailedInScene = Boolean(page.failure) && !isFlat;
    useEffect(() => {
        if (hasFailedInScene) {
            onError();
        }
    }, [hasFailedInScene, onError]);

    return (
        <View collapsable={false} style={styles.panel} {...(isFlat && {role: 'dialog', 'aria-label': 'Web Panel'})}>
            {isFlat && <PageHeader page={page} onClose={onClose} />}
            <View style={[styles.panel, isFlat && {paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom}]}>
                <WebPage page={page} onShown={onShown} {...(!isFlat && {label: domainOf(url)})} />
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({panel: {flex: 1, backgroundColor: colors.background}, site: {paddingLeft: 4}}));
