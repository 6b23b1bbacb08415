@font-face {
    font-family: Inter;
    src: url('/assets/fonts/Inter_400Regular.ttf');
}
@font-face {
    font-family: Inter;
    font-weight: 600;
    src: url('/assets/fonts/Inter_600SemiBold.ttf');
}
@font-face {
    font-family: Grotesk;
    font-weight: 700;
    src: url('/assets/fonts/SpaceGrotesk_700Bold.ttf');
}

:root {
    --page: light-dark(#f5f4fb, #09091a);
    --card: light-dark(#fff, #13132a);
    --raised: light-dark(#eae8f5, #1e1f35);
    --line: light-dark(#d9d7e8, #2a2b45);
    --ink: light-dark(#13132a, #ededf5);
    --ink-soft: light-dark(#3f415c, #b4bad6);
    --accent: light-dark(#52218f, #d0b2f5);
    --caution: light-dark(#5f3a00, #ffc14d);
    color-scheme: dark light;
}
* {
    box-sizing: border-box;
    margin: 0;
    scrollbar-width: thin;
}
[hidden] {
    display: none !important;
}

body {
    display: grid;
    grid-template: minmax(0, 1fr) / auto minmax(280px, 1fr) clamp(240px, 22vw, 340px);
    gap: 12px 20px;
    height: 100vh;
    padding: 12px 16px;
    color: var(--ink);
    background: radial-gradient(70% 340px at 50% 0, light-dark(#7b2fbe1a, #7b2fbe44), transparent), var(--page);
    font:
        14px/1.45 Inter,
        sans-serif;
}
#phones {
    --scale: 1;
    display: flex;
    gap: 12px;
}
#phones section {
    width: calc(372px * var(--scale));
}
#phones .bar {
    flex-wrap: nowrap;
    min-height: 32px;
    padding: 0 10px;
    white-space: nowrap;
}
.handset {
    position: relative;
    flex: 1;
    max-height: 856px;
    overflow: clip;
}
iframe {
    position: absolute;
    width: calc(100% / var(--scale));
    height: calc(100% / var(--scale));
    transform: scale(var(--scale));
    transform-origin: 0 0;
    border: 6px solid #2a2b45;
    border-radius: 32px;
}
main,
section,
#world {
    display: flex;
    flex-direction: column;
    gap: 10px;
}
#world {
    flex: 1;
    overflow-y: auto;
}
aside {
    display: grid;
    grid-template: repeat(2, auto minmax(0, 1fr)) / minmax(0, 1fr);
    gap: 8px 12px;
    padding-top: 6px;
}
header,
.bar {
    display: flex;
    align-items: center;
    gap: 10px;
}
.bar {
    flex-wrap: wrap;
    justify-content: space-between;
}
header img {
    width: 40px;
    border-radius: 12px;
}
header div {
    flex: 1;
    font-size: 13px;
}

#stories {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 6px;
}
#watch:has(+ :not([hidden])) {
    color: var(--ink);
}
#progress {
    flex: 1;
}

h1 {
    font: 700 20px Grotesk;
}
h2 {
    color: var(--ink-soft);
    font: 700 13px Grotesk;
    letter-spacing: 1.4px;
    text-transform: uppercase;
}
h3 {
    font-size: 16px;
}
p,
dt,
small,
summary,
::placeholder {
    color: var(--ink-soft);
}
b,
li p {
    color: var(--ink);
}
a,
code {
    color: var(--accent);
}
output,
#stopped {
    color: var(--caution);
}
output:empty {
    display: none;
}

.card {
    padding: 12px 16px;
    border: 1px solid var(--line);
    border-radius: 16px;
    background: var(--card);
    overflow-wrap: anywhere;
}
#devices,
ol {
    display: grid;
    grid-auto-rows: max-content;
    gap: 10px;
}
ol {
    padding: 0;
    overflow-y: auto;
}
#devices {
    grid-template-columns: repeat(auto-fill, minmax(min(290px, 100%), 1fr));
}
article,
li {
    display: flex;
    flex-direction: column;
    gap: 8px;
}
article:target {
    border-color: var(--accent);
}
article .bar {
    gap: 0 12px;
    margin: 0;
}
dl {
    display: flex;
    flex-wrap: wrap;
    gap: 2px 16px;
    margin-bottom: 4px;
    font-size: 13px;
}
dl div {
    display: flex;
    gap: 6px;
}
dt {
    flex: none;
}
ol:empty::after {
    content: attr(data-empty);
    padding: 20px 16px;
    border: 1px dashed var(--line);
    border-radius: 16px;
    color: var(--ink-soft);
}

/* On a laptop, two phones leave room for one more column, so the inboxes go under the devices. */
@media (max-width: 1640px) {
    body:has(#secondApp) {
        grid-template: minmax(0, 1fr) 26vh / auto minmax(280px, 1fr);
    }
    #phones:has(#secondApp) {
        grid-row: span 2;
    }
    body:has(#secondApp) aside {
        grid-template: auto minmax(0, 1fr) / repeat(2, minmax(0, 1fr));
        grid-auto-flow: column;
        border-top: 1px solid var(--line);
    }
}

@media (max-width: 1000px) {
    body,
    body:has(#secondApp) {
        grid-template: none / minmax(0, 1fr);
        height: auto;
    }
    #phones {
        flex-wrap: wrap;
    }
    #phones section {
        max-width: 100%;
        height: calc(100vh - 24px);
    }
    #world {
        flex: none;
    }
}
