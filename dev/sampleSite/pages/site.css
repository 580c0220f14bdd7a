body { max-width: 720px; margin: 0 auto; padding: 16px; font: 16px/1.4 Georgia, serif; color: #33261d; background: #fffaf2; }
h1 { margin: 8px 0; font-size: 26px; }
a { color: #a63c1c; }
nav { display: flex; flex-wrap: wrap; gap: 0 16px; }
nav a { padding: 11px 0; }
.grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(140px, 1fr)); gap: 12px; }
.grid img, .tile { width: 100%; aspect-ratio: 1; border-radius: 8px; background: #f3e9d8 center / contain; }
.from-sheet { background-image: url(files/windmill.png); }
.from-pseudo::before { content: ''; display: block; height: 100%; background: url('/files/cactus.png') center / contain; }
