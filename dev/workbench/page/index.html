<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Maigadi workbench</title>
        <link rel="icon" href="/assets/icon.png" />
        <link rel="stylesheet" href="style.css" />
        <script type="module" src="phoneControls.js"></script>
        <script type="module" src="main.js"></script>
    </head>
    <body>
        <iframe
            id="app"
            title="The Maigadi app"
            allow="geolocation *; camera *; microphone *; autoplay *; fullscreen *; clipboard-write *; web-share *"
        ></iframe>
        <main>
            <header>
                <img src="/assets/icon.png" alt="" />
                <div>
                    <h1>Maigadi workbench</h1>
                    <p>
                        Sign in as <b id="demo-number"></b>, with the code from the SMS inbox.<br />
                        The safety PIN is <b id="safety-pin"></b>.
                    </p>
                </div>
            </header>
            <h2>This phone</h2>
            <div class="settings">
                <form id="phone"></form>
                <label
                    >Radios
                    <select id="radios">
                        <option value="working">Working</option>
                        <option value="bluetoothOff">Bluetooth off</option>
                        <option value="bluetoothDenied">Bluetooth denied</option>
                        <option value="localNetworkDenied">Local network denied</option>
                        <option value="outOfRange">Out of range</option>
                    </select>
                </label>
            </div>
            <h2>Simulated devices</h2>
            <nav id="shortcuts" class="controls" aria-label="Go to a device"></nav>
            <div id="devices"></div>
            <h2>Unbox another</h2>
            <form id="unbox" class="controls">
                <select name="kind" aria-label="Kind of device"></select>
                <button>Unbox</button>
                <p>Then add it in the app with the pairing code and a Wi-Fi network from its card.</p>
            </form>
        </main>
        <aside>
            <h2>SMS inbox</h2>
            <ol id="sms" tabindex="0"></ol>
            <h2>Push inbox</h2>
            <ol id="push" tabindex="0"></ol>
        </aside>
    </body>
</html>
