import Monitor from 'lucide-react-native/icons/monitor';
import RectangleGoggles from 'lucide-react-native/icons/rectangle-goggles';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';

const ICONS = {phone: Smartphone, tablet: Tablet, headset: RectangleGoggles};

export const deviceIcon = (kind) => ICONS[kind] ?? Monitor;
