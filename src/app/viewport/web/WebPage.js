import {ScrollView, View} from 'react-native';
import GlobeX from 'lucide-react-native/icons/globe-x';
import {domainOf, isSecure} from 'core/browser/address';
import {Button, EmptyState, ProgressBar} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {makeStyles} from 'app/theme';

function Failure({page}) {
    const advice = isSecure(page.url) ? 'Check the address and your connection.' : 'Check the address and your connection. Phones often refuse plain http.';
    return (
        <EmptyState icon={GlobeX} title="This page couldn’t be opened" message={`${domainOf(page.url)} didn’t answer. ${advice}`}>
            <Button label="Try again" onPress={page.reload} />
        </EmptyState>
    );
}

/** Shows a `page` from useWebPage, with its progress or its failure. `cover` lies over it; other props go to the WebView. */
export function WebPage({page, cover, ...rest}) {
    const styles = useStyles();
    const {WebView} = usePorts();
    const covering = cover || (page.failure && <Failure page={page} />);
    return (
        <View style={styles.fill}>
            <View aria-hidden={Boolean(covering)} style={styles.fill}>
                {page.url && <WebView label="Web page" {...page.view} {...rest} />}
            </View>
            {covering && (
                <ScrollView keyboardShouldPersistTaps="handled" style={styles.cover} contentContainerStyle={styles.grow}>
                    {covering}
                </ScrollView>
            )}
            {page.loading && !covering && <ProgressBar label="Loading the page" value={page.progress} style={styles.progress} />}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    fill: {flex: 1, overflow: 'hidden'},
    grow: {flexGrow: 1},
    cover: {position: 'absolute', inset: 0, backgroundColor: colors.background},
    progress: {position: 'absolute', left: 0, right: 0, borderRadius: 0},
}));
