import {Column, Section, Sheet, Text} from 'app/components';
import {highlight} from 'core/script/editing/highlight';
import {CodeLine} from './code/CodeLine';

const REFERENCE = {
    Events: [
        [`on('start', () => {})`, 'Once, when Play starts.'],
        [`on('frame', (seconds) => {})`, '60 times a second, with the time since the last.'],
        [`on('tap', () => {})`, 'This object is tapped. Also fall, thrown and lost.'],
        [`on('hit', (other) => {})`, 'It hits another object, or null for the floor. Also enter, for zones.'],
        [`on('counter', (name, value) => {})`, 'A counter changes.'],
        [`on('step', (number, title) => {})`, 'A story step begins.'],
        [`on('message', (name, data) => {})`, 'Another script sends a message.'],
        ['after(2, () => {})', 'Once, after 2 seconds. every() repeats. Call what they return to cancel.'],
    ],
    Objects: [
        ['self.position.y = 1', 'In metres. Also rotation, scale, velocity and spin, or just self.x, y and z.'],
        ['self.move(0, 1, 0)', 'Moves it by that much. turn() takes degrees.'],
        [`self.push('up', 4)`, 'Or down, left, right, away or closer, in metres a second.'],
        [`self.color = 'gold'`, 'A name or a hex colour. Also text and visible.'],
        ['self.putBack()', 'Also show, hide, playMotion, stopMotion and playClip.'],
        ['self.spawn({y: 2})', 'Makes a copy, which runs this script with self.isCopy true. remove() takes it away.'],
        ['self.distanceTo(other)', 'In metres.'],
    ],
    Scene: [
        [`scene.find('Door')`, 'Another object, or null. findAll() includes its copies.'],
        [`scene.say('Hello')`, 'Shows a message. end() ends the game with one.'],
        [`scene.addToCounter('Score', 1)`, 'Also setCounter and counter. Make counters under Rules.'],
        ['scene.goToStep(2)', 'By number or title. scene.step is the present one.'],
        [`scene.send('open', data)`, 'A message to every other script.'],
        ['console.log(scene.time)', 'Prints to the console: here, the seconds played.'],
    ],
};

export function ReferenceSheet({onClose}) {
    return (
        <Sheet title="Reference" gap={20} onClose={onClose}>
            {Object.entries(REFERENCE).map(([title, entries]) => (
                <Section key={title} title={title} gap={12}>
                    {entries.map(([code, meaning]) => (
                        <Column key={code} gap={0}>
                            <CodeLine selectable pieces={highlight(code)[0]} />
                            <Text variant="label" weight={400} tone="textMuted">
                                {meaning}
                            </Text>
                        </Column>
                    ))}
                </Section>
            ))}
        </Sheet>
    );
}
