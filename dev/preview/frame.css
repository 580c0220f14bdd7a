:root {
    color-scheme: light dark;
    --desk: #eeebe4;
    --screen: #f7f5f0;
    --surface: #ffffff;
    --bezel: #1b2226;
    --text: #1b2226;
    --muted: #5a6366;
    --accent: #0b6e69;
    --on-accent: #ffffff;
}

@media (prefers-color-scheme: dark) {
    :root {
        --desk: #151e29;
        --screen: #0b121b;
        --surface: #212d3b;
        --bezel: #2e3c4c;
        --text: #edf2f5;
        --muted: #9dacba;
        --accent: #4fd1c2;
        --on-accent: #04211e;
    }
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: clip;
    overscroll-behavior: none;
    background: var(--screen);
}

#root {
    display: flex;
    align-items: center;
    justify-content: center;
}

.device {
    position: relative;
    display: flex;
    flex-direction: column;
    width: 100%;
    height: 100%;
    overflow: clip;
    background: var(--screen);
    user-select: none;
}

.device * {
    scrollbar-width: none;
}

.controls,
.notice {
    font: 15px/22px Inter-Regular, sans-serif;
    color: var(--text);
}

.controls {
    display: none;
}

.notice {
    max-width: 360px;
    padding: 24px;
    text-align: center;
}

.controls a,
.notice a {
    color: var(--accent);
}

.desk {
    display: contents;
}

.desk.phone,
.desk.tablet {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    box-sizing: border-box;
    width: 100%;
    height: 100%;
    padding: 16px 24px;
    background: var(--desk);
}

.phone .device {
    flex: 0 0 390px;
    max-height: 844px;
    border-radius: 40px;
    box-shadow: 0 0 0 8px var(--bezel);
}

.tablet .device {
    flex: 0 1 1180px;
    min-width: 0;
    max-height: 820px;
    border-radius: 18px;
    box-shadow: 0 0 0 8px var(--bezel);
}

:is(.phone, .tablet) .controls {
    display: grid;
    flex: 0 0 168px;
    gap: 20px;
}

.controls header {
    display: flex;
    align-items: center;
    gap: 10px;
    font: 17px/24px Inter-SemiBold, sans-serif;
}

.controls .sizes {
    display: flex;
    padding: 3px;
    border-radius: 999px;
    background: var(--surface);
}

.controls button {
    flex: 1;
    height: 36px;
    border: 0;
    border-radius: 999px;
    background: none;
    color: var(--muted);
    font: 14px Inter-SemiBold, sans-serif;
    cursor: pointer;
}

.controls button[aria-pressed='true'] {
    background: var(--accent);
    color: var(--on-accent);
}

.controls p {
    margin: 0;
    color: var(--muted);
    font-size: 13px;
    line-height: 19px;
}
