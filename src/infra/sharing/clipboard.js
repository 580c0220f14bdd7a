import Clipboard from '@react-native-clipboard/clipboard';

/** @returns {import('core/ports/sharing').Clipboard} */
export const createClipboard = () => ({copy: async (text) => Clipboard.setString(text), paste: () => Clipboard.getString()});
