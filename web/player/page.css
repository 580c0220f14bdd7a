/* The page around the scene, which shows before any script has run. Its colours are those of src/app/theme/tokens.js. */
:root {
    color-scheme: light dark;
    --background: #f7f5f0;
    --surface: #ffffff;
    --border: #dedad0;
    --text: #1b2226;
    --text-muted: #5a6366;
    --accent: #0b6e69;
    --accent-soft: #ddefeb;
    --on-accent: #ffffff;
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #0b121b;
        --surface: #151e29;
        --border: #2e3c4c;
        --text: #edf2f5;
        --text-muted: #9dacba;
        --accent: #4fd1c2;
        --accent-soft: #143a3d;
        --on-accent: #04211e;
    }
}

@font-face {
    font-family: Inter-Regular;
    src: local('Roboto'), local('Arial'), local('Liberation Sans');
}
@font-face {
    font-family: Inter-Medium;
    src: local('Roboto'), local('Arial'), local('Liberation Sans');
}
@font-face {
    font-family: Inter-SemiBold;
    src: local('Roboto Bold'), local('Arial Bold'), local('Liberation Sans Bold');
}
@font-face {
    font-family: Inter-Bold;
    src: local('Roboto Bold'), local('Arial Bold'), local('Liberation Sans Bold');
}

[hidden] {
    display: none !important;
}

body {
    position: fixed;
    inset: 0;
    display: flex;
    flex-direction: column;
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
        15px/20px system-ui,
        sans-serif;
}

body > header {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: 44px;
    padding: 6px 12px;
    border-bottom: 1px solid var(--border);
    background: var(--surface);
}
body > header div {
    flex: 1;
    min-width: 0;
}
body > header div > * {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}
body > header span {
    color: var(--text-muted);
    font-size: 13px;
    line-height: 16px;
}

main {
    position: relative;
    flex: 1;
}

#scene,
#poster {
    position: absolute;
    inset: 0;
    z-index: 0;
    display: flex;
}
#poster {
    overflow-y: auto;
    padding: 16px;
    background: var(--background);
}
#poster > div {
    width: min(100%, 480px);
    margin: auto;
    overflow-wrap: anywhere;
}
#poster h1 {
    margin: 16px 0 2px;
    font-size: 22px;
    line-height: 28px;
}
#poster p {
    margin: 0;
}

.cover {
    display: block;
    box-sizing: border-box;
    width: 100%;
    max-height: 45vh;
    aspect-ratio: 4 / 3;
    border: 1px solid var(--border);
    border-radius: 16px;
    object-fit: cover;
}
@media (min-width: 640px) and (orientation: landscape) {
    #poster > .listing {
        display: grid;
        grid-template-columns: 1.2fr 1fr;
        gap: 24px;
        width: min(100%, 960px);
    }
    #poster .listing h1 {
        margin-top: 0;
    }
    .cover {
        max-height: calc(100vh - 90px);
    }
}

.muted {
    color: var(--text-muted);
}
.description {
    white-space: pre-line;
}
.message {
    max-width: 320px;
    text-align: center;
}
.action {
    display: grid;
    align-content: center;
    gap: 8px;
    min-height: 48px;
    margin: 16px 0;
}
#status:empty {
    display: none;
}

progress {
    width: 100%;
    height: 6px;
    overflow: hidden;
    border: 0;
    border-radius: 3px;
    background: var(--border);
    appearance: none;
}
progress::-webkit-progress-bar {
    background: var(--border);
}
progress::-webkit-progress-value {
    background: var(--accent);
}
progress::-moz-progress-bar {
    background: var(--accent);
}

.button {
    padding: 12px 14px;
    border: 0;
    border-radius: 999px;
    background: var(--accent-soft);
    color: var(--accent);
    font: inherit;
    font-size: 14px;
    font-weight: 600;
    text-decoration: none;
    white-space: nowrap;
    cursor: pointer;
}
.button:active {
    opacity: 0.6;
}
.primary {
    padding: 14px;
    background: var(--accent);
    color: var(--on-accent);
    font-size: 15px;
}
