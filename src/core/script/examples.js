/** What the editor offers to insert. Each works on any shape, and its lines fit a phone. */
export const EXAMPLES = [
    {
        title: 'Spin',
        hint: 'Turns a little in every frame',
        source: `on('frame', (seconds) => {
  // 90 degrees a second
  self.turn(0, 90 * seconds, 0);
});
`,
    },
    {
        title: 'Float',
        hint: 'Bobs gently up and down',
        source: `const rest = self.y;

on('frame', () => {
  const wave = Math.cos(scene.time * 2);
  self.y = rest + 0.15 * (1 - wave);
});
`,
    },
    {
        title: 'Change colour',
        hint: 'Takes the next colour at each tap',
        source: `const colors = ['gold', 'coral', 'teal'];
let taps = 0;

on('tap', () => {
  self.color = colors[taps % 3];
  taps += 1;
  console.log('Taps:', taps);
});
`,
    },
    {
        title: 'Say what it hit',
        hint: 'For an object with a dynamic body',
        source: `on('hit', (other) => {
  const name = other?.name ?? 'floor';
  scene.say(\`Hit the \${name}!\`);
});
`,
    },
    {
        title: 'Build a spiral',
        hint: 'Makes copies on a timer',
        source: `// Copies run this script too.
if (!self.isCopy) {
  let made = 0;
  const stop = every(0.2, () => {
    made += 1;
    const copy = self.spawn();
    copy.scale = 0.2;
    copy.move(
      Math.cos(made / 2) * 0.7,
      made * 0.06,
      Math.sin(made / 2) * 0.7,
    );
    if (made === 24) stop();
  });
}
`,
    },
    {
        title: 'Catch me',
        hint: 'A game: five taps in ten seconds',
        source: `let caught = 0;
const spot = () => Math.random() - 0.5;

on('tap', () => {
  caught += 1;
  scene.say(\`\${caught} of 5\`);
  self.putBack();
  self.move(spot(), 0, spot());
  if (caught === 5) {
    scene.end('You win!');
  }
});

after(10, () => scene.end('Too slow!'));
`,
    },
    {
        title: 'Send a message',
        hint: 'Put it on two objects, then tap one',
        source: `on('tap', () => {
  scene.send('rise', {by: 0.2});
});

on('message', (name, data) => {
  if (name === 'rise') {
    self.move(0, data.by, 0);
  }
});
`,
    },
];
