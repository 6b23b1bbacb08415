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
    --ink: #ededf5;
    --ink-soft: #b4bad6;
    --accent: #d0b2f5;
    --caution: #ffc14d;
    --line: #2a2b45;
    --raised: #1e1f35;
    color-scheme: dark;
}
* {
    box-sizing: border-box;
    margin: 0;
    scrollbar-width: thin;
}

body {
    display: grid;
    grid-template: minmax(0, 1fr) / 406px minmax(280px, 1fr) clamp(240px, 21vw, 340px);
    gap: 24px;
    height: 100vh;
    padding: 20px 20px 0;
    color: var(--ink);
    background: radial-gradient(70% 340px at 50% 0, #7b2fbe44, transparent), #09091a;
    font:
        14px/1.45 Inter,
        sans-serif;
}
iframe {
    align-self: center;
    width: 406px;
    height: min(860px, 100vh - 40px);
    margin-bottom: 20px;
    border: 8px solid var(--line);
    border-radius: 36px;
}
main,
aside {
    display: flex;
    flex-direction: column;
    gap: 12px;
}
header,
.bar {
    display: flex;
    align-items: center;
    gap: 12px;
}
.bar {
    flex-wrap: wrap;
    justify-content: space-between;
    margin-top: 4px;
}
header img {
    width: 48px;
    border-radius: 14px;
}

h1 {
    font: 700 24px Grotesk;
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
    background: #13132a;
    overflow-wrap: anywhere;
}
#devices,
ol {
    display: grid;
    flex: 1;
    grid-auto-rows: max-content;
    gap: 12px;
    padding: 0 0 20px;
    overflow-y: auto;
}
#devices {
    grid-template-columns: repeat(auto-fill, minmax(min(320px, 100%), 1fr));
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

@media (max-width: 1000px) {
    body {
        grid-template: none / minmax(0, 1fr);
        height: auto;
    }
    iframe {
        max-width: 100%;
    }
}
