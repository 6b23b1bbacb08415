<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Maigadi workbench</title>
        <link rel="icon" href="/assets/icon.png" />
        <link rel="stylesheet" href="layout.css" />
        <link rel="stylesheet" href="controls.css" />
        <script type="module" src="main.js"></script>
    </head>
    <body>
        <div id="phones"></div>
        <main>
            <header>
                <img src="/assets/icon.png" alt="" />
                <div>
                    <h1>Maigadi workbench</h1>
                    <p>Amina is <b id="demo-number"></b>. Her safety PIN is <b id="safety-pin"></b>.</p>
                </div>
                <button id="second-phone" disabled>Add Emeka’s phone</button>
            </header>
            <p id="stopped" role="alert" hidden>The workbench has stopped. Start it with <code>npm run dev</code>.</p>
            <section class="card" aria-label="Stories">
                <div id="stories"></div>
                <p id="watch" aria-live="polite"></p>
                <div id="playing" class="controls" hidden>
                    <small id="progress"></small>
                    <button value="wait">Wait here</button>
                    <button value="stop">Stop</button>
                    <button value="next" class="main">Next</button>
                </div>
            </section>
            <div id="world">
                <details class="card">
                    <summary><b>This phone:</b> place, permission, lock, battery and radios</summary>
                    <form id="phone"></form>
                </details>
                <div class="bar">
                    <h2>Devices</h2>
                    <form id="unbox" class="controls">
                        <select name="kind" aria-label="Kind of device"></select>
                        <button>Unbox</button>
                    </form>
                </div>
                <nav id="shortcuts" aria-label="Go to a device"></nav>
                <div id="devices"></div>
            </div>
        </main>
        <aside>
            <h2>SMS inbox</h2>
            <ol id="sms" tabindex="0" data-empty="Sign-in codes and SOS links arrive here."></ol>
            <h2>Push inbox</h2>
            <ol id="push" tabindex="0" data-empty="Alarms and other notifications arrive here."></ol>
        </aside>
    </body>
</html>
