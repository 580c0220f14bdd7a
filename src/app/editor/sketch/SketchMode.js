import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from 'app/components';
import {EditorLayout} from '../EditorLayout';
import {BrushPanel} from './BrushPanel';
import {GuidePanel} from './GuidePanel';
import {GuideSlider} from './GuideSlider';
import {OptionsPanel} from './OptionsPanel';
import {SketchHeader} from './SketchHeader';
import {SketchHints} from './SketchHints';
import {SymmetryPanel} from './SymmetryPanel';
import {ToolButtons, ToolPills} from './Tools';
import {useSitting} from './useSitting';
import {ViewButton} from './ViewButton';

// In points of height. With less, as under the colour mixer or the keyboard, the side controls step aside.
const ROOM_FOR = {tools: 200, viewButton: 244};

const PANELS = {guide: GuidePanel, symmetry: SymmetryPanel, options: OptionsPanel};

/** Draws a new sketch, or carries on with the one that `objectId` names. */
export function SketchMode({objectId}) {
    const sitting = useSitting(objectId);
    const {short} = useLayout();
    const [panel, setPanel] = useState(null);
    const [room, setRoom] = useState(Infinity);
    if (!sitting) {
        return null;
    }
    const {pad, easel} = sitting;
    const OpenPanel = PANELS[panel];
    const pills = <ToolPills easel={easel} onPanel={(name) => setPanel(name === panel ? null : name)} />;
    return (
        <EditorLayout
            header={<SketchHeader pad={pad}>{short && pills}</SketchHeader>}
            panel={OpenPanel ? <OpenPanel easel={easel} onClose={() => setPanel(null)} /> : <BrushPanel easel={easel} onOptions={() => setPanel('options')} />}>
            {!short && pills}
            <View style={styles.sides} onLayout={({nativeEvent}) => setRoom(nativeEvent.layout.height)}>
                {room >= ROOM_FOR.tools && <ToolButtons easel={easel}>{room >= ROOM_FOR.viewButton && <ViewButton sketchId={pad.objectId} />}</ToolButtons>}
                <SketchHints easel={easel} pad={pad} />
                {room >= ROOM_FOR.tools && <GuideSlider easel={easel} />}
            </View>
        </EditorLayout>
    );
}

const styles = StyleSheet.create({
    sides: {flex: 1, flexDirection: 'row', gap: 6, pointerEvents: 'box-none'},
});
