import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {create} from 'qrcode';
import {useTheme} from 'app/theme';

// Scanners need this many blank modules around the code, and dark on light in either theme.
const QUIET_ZONE = 4;

function draw(text) {
    const {size, data} = create(text).modules;
    const squares = Array.from(data, (dark, index) => (dark ? `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z` : ''));
    return {side: size + 2 * QUIET_ZONE, path: squares.join('')};
}

export function QrCode({text, label, size = 180}) {
    const {colors} = useTheme();
    const {side, path} = useMemo(() => draw(text), [text]);
    return (
        <View accessible role="img" aria-label={label}>
            <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
                <Rect width={side} height={side} rx={3} fill={colors.white} />
                <Path d={path} fill={colors.black} />
            </Svg>
        </View>
    );
}
