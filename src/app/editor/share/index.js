import Share from 'lucide-react-native/icons/share';
import {SharePanel} from './SharePanel';

export const shareTool = {
    button: {label: 'Share', hint: 'Link or publish', icon: Share, place: 'tabletHeader', panel: 'share', ownerOnly: true},
    panels: {share: SharePanel},
};
