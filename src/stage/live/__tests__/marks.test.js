import {numberedId} from '../../../../test/support/ids';
import {cube} from '../../../../test/support/sceneParts';
import {openEasel} from '../../../../test/support/sketching';
import {outlineHeld} from '../outlineHeld';
import {placeTags} from '../placeTags';

function stageWith(...positions) {
    const entries = positions.map((position, index) => ({collection: 'objects', record: cube(index + 1, {position, scale: [0.1, 0.1, 0.1]})}));
    return openEasel({entries}).stage;
}

test('tags stay on screen and clear of each other, and one whose object is out of sight is left out', () => {
    const stage = stageWith([0, 1, 0], [0.05, 1, 0], [0, 1, 9]);
    const tags = [1, 2, 3, 404].map((number) => ({id: number, objectIds: [numberedId(number)], width: 380, height: 24}));
    const spots = placeTags(stage, tags);
    expect(Object.keys(spots)).toEqual(['1', '2']);
    expect(spots[1].top + 24).toBeLessThan(spots[1].point.y);
    expect(spots[2].top + 24).toBeLessThan(spots[1].top);
    expect(spots[2].x + 190).toBeLessThan(stage.view.size.width);
});

test('an outline follows what is held', () => {
    const stage = stageWith([0, 1, 0]);
    const renderTo = jest.spyOn(stage.surface(), 'renderTo');
    let held = [numberedId(1)];
    outlineHeld(stage, () => held, '#B4480F');
    stage.draw(0);
    held = [];
    stage.draw(0);
    expect(renderTo).toHaveBeenCalledTimes(1);
});
