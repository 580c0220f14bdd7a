import {useEffect, useSyncExternalStore} from 'react';
import {Linking, StyleSheet} from 'react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import {domainOf, isSecure} from 'core/browser/address';
import {webPanelsOf} from 'stage/browser/webPanels';
import {Column, HeaderBar, Icon, IconButton, Rise, Row, Screen, Text, useBackButton, useLayout, useToast} from 'app/components';
import {Portal} from 'app/components/overlays/OverlayHost';
import {useWebPage} from './useWebPage';
import {WebPage} from './WebPage';

function FlatPanel({url, onClose}) {
    const {insets} = useLayout();
    const toast = useToast();
    const page = useWebPage(url);
    const close = () => onClose(page.failure ? undefined : page.url);
    useBackButton(page.canGoBack ? page.back : close);

    const header = (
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
    return (
        <Rise role="dialog" aria-modal aria-label="Web Panel" style={StyleSheet.absoluteFill}>
            <Screen header={header}>
                <Column grow style={{paddingBottom: insets.bottom}}>
                    <WebPage page={page} />
                </Column>
            </Screen>
        </Rise>
    );
}

/** Shows the Web Panel that is open, flat and above everything. With `taps`, a player's taps load and open panels. */
export function WebPanels({stage, taps}) {
    const panels = webPanelsOf(stage);
    const opened = useSyncExternalStore(panels.subscribe, panels.opened);
    useEffect(() => taps?.on(({objectId}) => panels.tap(objectId)), [taps, panels]);
    return (
        opened && (
            <Portal>
                <FlatPanel url={opened.url} onClose={panels.close} />
            </Portal>
        )
    );
}

const styles = StyleSheet.create({site: {paddingLeft: 4}});
