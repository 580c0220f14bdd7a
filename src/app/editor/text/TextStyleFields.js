import {FONT_LABELS} from 'core/text/fonts';
import {TEXT_RANGES} from 'core/text/schema';
import {ChipGroup, ColorPicker, Column, Segmented, SliderRow, ToggleRow} from 'app/components';

const FONTS = Object.entries(FONT_LABELS).map(([value, label]) => ({value, label}));
const ALIGNMENTS = [
    {value: 'left', label: 'Left'},
    {value: 'center', label: 'Centre'},
    {value: 'right', label: 'Right'},
];
const CENTIMETRES = {unit: 'cm', factor: 100};

/** `bind(field)` gives `{value, onChange, onCommit}` for one of a text's own fields. */
export function TextStyleFields({bind}) {
    const choice = (field) => ({value: bind(field).value, onChange: bind(field).onCommit});
    return (
        <Column gap={2}>
            <ChipGroup scroll label="Font" options={FONTS} {...choice('font')} />
            <ColorPicker {...bind('color')} />
            <SliderRow log range={TEXT_RANGES.size} sweep={{min: 0.02, max: 2}} shownAs={CENTIMETRES} digits={1} {...bind('size')} />
            <SliderRow range={TEXT_RANGES.depth} sweep={{max: 0.3}} shownAs={CENTIMETRES} digits={1} {...bind('depth')} />
            <Segmented label="Alignment" options={ALIGNMENTS} {...choice('align')} />
            <ToggleRow label="Face the viewer" {...choice('faceViewer')} />
        </Column>
    );
}
