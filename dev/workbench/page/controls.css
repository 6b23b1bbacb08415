.controls,
.controls form,
.controls label,
nav {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px;
    min-width: 0;
    max-width: 100%;
}
button,
.button,
select,
input[type='text'] {
    min-height: 32px;
    padding: 0 12px;
    border: 1px solid #7c80a3;
    border-radius: 16px;
    color: var(--ink);
    background: var(--raised);
    font: inherit;
    font-size: 13px;
}
select {
    padding-right: 32px;
    background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='10' height='6'%3E%3Cpath d='m1 1 4 4 4-4' fill='none' stroke='%237c80a3' stroke-width='1.5'/%3E%3C/svg%3E")
        right 12px center no-repeat var(--raised);
    appearance: none;
}
input[type='text'] {
    width: 110px;
}
audio {
    max-width: 100%;
    height: 32px;
}
li button {
    align-self: start;
}
summary,
button,
.button {
    cursor: pointer;
}

/* A device's first control is the one to try first. */
button.main,
button[aria-pressed='true'],
article > .controls > button:first-child,
article > .controls > form:first-child button {
    border-color: transparent;
    color: #fff;
    background: #4f25a3;
}
:is(button:enabled, .button, nav a):hover {
    box-shadow: 0 0 0 1px var(--accent) inset;
}
button:disabled {
    opacity: 0.5;
    cursor: default;
}

.button {
    position: relative;
}
.button input {
    position: absolute;
    width: 1px;
    opacity: 0;
}
.button:has(:focus-visible) {
    outline: auto;
}

nav a {
    padding: 3px 8px;
    border-radius: 8px;
    background: var(--raised);
    font-size: 13px;
    text-decoration: none;
}
article details {
    font-size: 13px;
}
article summary {
    line-height: 24px;
}
article details .controls {
    margin-top: 6px;
}

#phone {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(180px, 1fr));
    gap: 8px 12px;
    margin: 12px 0 4px;
}
#phone label {
    display: grid;
    gap: 4px;
    color: var(--ink-soft);
    font-size: 13px;
}
