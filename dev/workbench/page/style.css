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

* {
    box-sizing: border-box;
    margin: 0;
}

body {
    display: grid;
    grid-template-columns: 406px minmax(280px, 1fr) minmax(240px, 320px);
    gap: 24px;
    height: 100vh;
    padding: 20px;
    color-scheme: dark;
    color: #ededf5;
    background: radial-gradient(70% 340px at 50% 0, #7b2fbe44, transparent), #09091a;
    font:
        14px/1.45 Inter,
        sans-serif;
}

iframe {
    width: 406px;
    height: min(860px, 100vh - 40px);
    border: 8px solid #2a2b45;
    border-radius: 36px;
}
main {
    overflow-y: auto;
}
aside {
    display: grid;
    grid-template-rows: auto 1fr auto 1fr;
    min-height: 0;
}
header {
    display: flex;
    align-items: center;
    gap: 12px;
}
header img {
    width: 48px;
    border-radius: 14px;
}
h1 {
    font: 700 24px Grotesk;
}
h2 {
    margin: 20px 0 12px;
    color: #b4bad6;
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
::placeholder {
    color: #b4bad6;
}
b,
li p {
    color: #ededf5;
}
a,
code {
    color: #d0b2f5;
}
ol {
    display: grid;
    align-content: start;
    gap: 8px;
    padding: 0;
    overflow-y: auto;
}
ol:empty::after {
    content: 'Nothing yet.';
    color: #b4bad6;
}
.settings {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(180px, 1fr));
    gap: 8px 12px;
}
.settings form {
    display: contents;
}
.settings label {
    display: grid;
    gap: 4px;
}
#shortcuts {
    gap: 4px 16px;
    margin-bottom: 12px;
    line-height: 24px;
}
article:target {
    border-color: #d0b2f5;
}
#devices {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(270px, 1fr));
    gap: 12px;
}
article,
li {
    display: grid;
    align-content: start;
    gap: 8px;
    padding: 14px;
    border: 1px solid #2a2b45;
    border-radius: 16px;
    background: #13132a;
    overflow-wrap: anywhere;
}
dl {
    display: grid;
    grid-template-columns: max-content 1fr;
    gap: 2px 12px;
    padding-top: 8px;
    border-top: 1px solid #2a2b45;
    font-size: 13px;
}
output {
    color: #ffc14d;
}
output:empty {
    display: none;
}
.controls,
.controls form,
.controls label {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px;
    min-width: 0;
    max-width: 100%;
}
button,
select,
input[type='text'],
::file-selector-button {
    min-height: 36px;
    padding: 0 14px;
    border: 1px solid #7c80a3;
    border-radius: 18px;
    color: inherit;
    background: #1e1f35;
    font: inherit;
}
article button {
    min-height: 30px;
    padding: 0 10px;
    font-size: 12px;
}
button:hover {
    background: #602fbe;
    cursor: pointer;
}
input[type='text'] {
    width: 130px;
}
input,
audio {
    max-width: 100%;
}

@media (max-width: 1000px) {
    body {
        grid-template-columns: minmax(0, 1fr);
        height: auto;
    }
    iframe {
        max-width: 100%;
    }
}
