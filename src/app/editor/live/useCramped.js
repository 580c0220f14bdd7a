import {useLayout} from 'app/components';
import {useTheme} from 'app/theme';

const DOCK_WIDTH = 320;

/** Whether large text leaves a bar or a panel room for only the essential words. */
export function useCramped() {
    const {wide, width} = useLayout();
    return (wide ? DOCK_WIDTH : width) / useTheme().textScale < DOCK_WIDTH;
}
