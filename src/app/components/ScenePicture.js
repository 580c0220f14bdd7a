import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Shapes from 'lucide-react-native/icons/shapes';
import {makeStyles} from 'app/theme';
import {Icon} from './Icon';

/** A scene's picture, or a plain stand-in while it has none. Children lie over it. */
export function ScenePicture({uri, style, children}) {
    const styles = useStyles();
    const [failedUri, setFailedUri] = useState(null);
    return (
        <View style={[styles.picture, style]}>
            {uri && uri !== failedUri ? (
                <Image aria-hidden source={{uri}} resizeMode="cover" onError={() => setFailedUri(uri)} style={StyleSheet.absoluteFill} />
            ) : (
                <Icon as={Shapes} size={32} tone="outline" />
            )}
            {children}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    picture: {aspectRatio: 10 / 7, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.surfaceAlt},
}));
