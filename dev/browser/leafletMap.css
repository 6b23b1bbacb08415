.map.leaflet-container {
    position: absolute;
    inset: 0;
    z-index: 0;
    background: radial-gradient(circle at center, var(--accentTint), var(--raised) 75%);
    font-family: Inter_600SemiBold, sans-serif;
}

.map .grid-tile {
    --major: color-mix(in srgb, var(--outline) 30%, transparent);
    --minor: color-mix(in srgb, var(--outline) 11%, transparent);
    background:
        linear-gradient(var(--major) 1px, transparent 1px) 0 0 / 128px 128px,
        linear-gradient(90deg, var(--major) 1px, transparent 1px) 0 0 / 128px 128px,
        linear-gradient(var(--minor) 1px, transparent 1px) 0 0 / 32px 32px,
        linear-gradient(90deg, var(--minor) 1px, transparent 1px) 0 0 / 32px 32px;
}

.map .pin {
    display: grid;
    place-items: center;
    border-radius: 50%;
    background: color-mix(in srgb, var(--pin) 20%, transparent);
}

.map .pin::before,
.map .pin.headed::after {
    content: '';
    grid-area: 1 / 1;
    width: 14px;
    height: 14px;
}

.map .pin::before {
    border: 3px solid var(--card);
    border-radius: 50%;
    background: var(--pin);
}

.map .pin[data-text] {
    place-content: center;
    background: none;
}

.map .pin[data-text]::before {
    content: attr(data-text);
    width: auto;
    max-width: 100px;
    height: auto;
    padding: 2px 8px;
    overflow: hidden;
    border-width: 2px;
    border-radius: 999px;
    color: var(--card);
    font-size: 14px;
    line-height: 20px;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.map .pin.headed::before {
    width: 28px;
    height: 28px;
}

.map .pin.headed::after {
    background: var(--card);
    clip-path: polygon(50% 0, 92% 100%, 50% 78%, 8% 100%);
    transform: rotate(var(--heading)) translateY(-1px);
}

.map .leaflet-bar.leaflet-control {
    margin: 12px;
    overflow: hidden;
    border: 1px solid var(--hairline);
    border-radius: 999px;
    box-shadow: none;
}

.map .leaflet-bar.leaflet-control a {
    width: 36px;
    height: 38px;
    border-color: var(--hairline);
    background: var(--card);
    color: var(--ink);
    font: 20px/38px Inter_400Regular;
}

.map .leaflet-control-scale {
    margin: 0 0 12px 12px;
}

.map .leaflet-control-scale-line {
    border: 1px solid var(--outline);
    border-top: 0;
    background: var(--card);
    color: var(--inkSoft);
    text-shadow: none;
}

.map.leaflet-container .leaflet-control-attribution {
    margin: 0 0 8px 12px;
    padding: 1px 8px;
    border-radius: 999px;
    background: var(--card);
    color: var(--inkSoft);
    font-size: 11px;
}
