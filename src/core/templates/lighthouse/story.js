import {viewOf} from '../placing.js';

export const WHOLE_ISLAND = viewOf([0, 1.35, 0], {away: 11.8, side: 8, above: 21});

export const ALOFT = {id: 'aloft', name: 'Aloft', shown: false};

const aloft = (type, value) => ({type, counterId: ALOFT.id, value});

const VIEWS = {
    choice: viewOf([0.4, 1.85, -0.2], {away: 8.4, side: 8, above: 12}),
    cottage: viewOf([0, 1.7, -0.1], {away: 5.8, side: -4, above: 10}),
    sky: viewOf([0.45, 1.4, 0.2], {away: 10.8, side: 26, above: 40}),
    lantern: viewOf([-0.28, 2.3, -0.36], {away: 4.2, side: 20, above: 8}),
    jetty: viewOf([0, 1.55, 0.3], {away: 9.8, side: -14, above: 16}),
};

/** Two choices, made by tapping, lead to two endings. */
export function addStory(kit, {tower, lamp, cottage, candles, boat, balloon, flame}) {
    const sign = (content, on, at) => kit.text(`“${content}”`, {content, size: 0.16, color: '#FFFFFF', depth: 0, faceViewer: true}, {on, at, hidden: true});
    const signs = {
        knock: sign('Knock', cottage, [0.1, -0.3, 0.62]),
        hail: sign('Call out', balloon, [0, 0.53, 0]),
        pass: sign('Light the lamp', tower, [0, 2.3, 0]),
        guide: sign('Lead the way', boat, [0, 0, 0.42]),
    };
    const showing = (...shown) => ({shows: Object.fromEntries([lamp, ...candles, ...shown].map((id) => [id, shown.includes(id)]))});
    const onTap = (objectId, stepId) => kit.rule({type: 'tap', objectIds: [objectId]}, {type: 'goToStep', stepId});

    const dusk = kit.step(
        'Dusk at Gull Rock',
        'The sun has gone down and a little boat is still at sea. But tonight the lighthouse is dark.',
        WHOLE_ISLAND,
        showing(),
    );
    const choice = kit.step('Who can help?', 'Tap the cottage to wake the keeper, or tap the balloon to call its pilot.', VIEWS.choice, {
        ...showing(signs.knock, signs.hail),
        next: 'wait',
    });
    const keeper = kit.step('The keeper wakes', '“Oh, my poor knees! Take the matches and run up.” Tap the lighthouse to climb its stairs.', VIEWS.cottage, {
        ...showing(...candles),
        next: 'wait',
    });
    const pilot = kit.step(
        'Up in the balloon',
        '“We have fuel for one good flame.” Tap the lighthouse to light it, or tap the boat to lead it in yourselves.',
        VIEWS.sky,
        {
            ...showing(flame, signs.pass, signs.guide),
            next: 'wait',
        },
    );
    const lit = kit.step(
        'The lamp is lit',
        'The wick catches, the great lens turns, and a golden beam sweeps over the water.',
        VIEWS.lantern,
        showing(lamp, ...candles),
    );
    const home = kit.step('Safe home', 'The boat slips past the rocks and ties up at the jetty. There is cocoa for everyone. The end.', WHOLE_ISLAND, {
        ...showing(lamp, ...candles),
        next: 'end',
    });
    const led = kit.step(
        'A light in the sky',
        'The boat follows your flame all the way to the jetty, and the keeper sleeps through it all. The end.',
        VIEWS.jetty,
        {
            ...showing(flame),
            next: 'end',
        },
    );

    onTap(cottage, keeper);
    onTap(balloon, pilot);
    onTap(tower, lit);
    // The boat can be led only from the balloon: there Aloft is 1, so a tap takes it to 2 for an instant.
    kit.rule({type: 'tap', objectIds: [boat]}, aloft('addToCounter', 1), aloft('addToCounter', -1));
    kit.rule(aloft('counter', 2), {type: 'goToStep', stepId: led});
    [home, led].forEach((stepId) => kit.rule({type: 'stepBegins', stepId}, {type: 'playMotion', objectIds: [boat]}));
    [dusk, choice, pilot, lit].forEach((stepId) =>
        kit.rule({type: 'stepBegins', stepId}, {type: 'putBack', objectIds: [boat]}, aloft('setCounter', Number(stepId === pilot))),
    );
}
