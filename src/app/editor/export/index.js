import Download from 'lucide-react-native/icons/download';
import {ExportPanel} from './ExportPanel';

export const exportTool = {
    button: {label: 'Export', hint: 'GLB or archive', icon: Download, place: 'more', panel: 'export', ownerOnly: true},
    panels: {export: ExportPanel},
};
