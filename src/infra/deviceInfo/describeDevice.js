import {Dimensions, Platform} from 'react-native';
import {DEVICE_NAME_LENGTH} from 'core/account/schema';

// Android's own line between phones and tablets.
const TABLET_WIDTH = 600;

/** How this device is listed among the account's devices. */
export function describeDevice() {
    if (Platform.OS === 'ios') {
        return Platform.isPad ? {kind: 'tablet', name: 'iPad'} : {kind: 'phone', name: 'iPhone'};
    }
    const {width, height} = Dimensions.get('screen');
    const kind = Math.min(width, height) >= TABLET_WIDTH ? 'tablet' : 'phone';
    return {kind, name: Platform.constants.Model?.trim().slice(0, DEVICE_NAME_LENGTH) || `Android ${kind}`};
}
