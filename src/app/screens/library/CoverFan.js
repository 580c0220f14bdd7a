import {Image, View} from 'react-native';
import {COVERS} from 'app/templates/pictures';
import {makeStyles} from 'app/theme';

/** Three templates, spread like cards, to show a new user what a scene can be. */
export function CoverFan() {
    const styles = useStyles();
    return (
        <View aria-hidden style={styles.fan}>
            <Image source={COVERS.solarSystem} style={[styles.cover, styles.left]} />
            <Image source={COVERS.blossomTree} style={[styles.cover, styles.right]} />
            <Image source={COVERS.lighthouse} style={styles.cover} />
        </View>
    );
}

const turned = (side) => ({transform: [{translateX: 84 * side}, {translateY: 8}, {rotate: `${9 * side}deg`}, {scale: 0.8}]});

const useStyles = makeStyles(({colors, radius}) => ({
    fan: {width: 124, height: 136},
    cover: {position: 'absolute', width: 124, height: 124, borderRadius: radius.sheet, borderWidth: 3, borderColor: colors.surface},
    left: turned(-1),
    right: turned(1),
}));
