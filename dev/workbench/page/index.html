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
                    <p>Sign in as <b id="demo-number"></b>. Then give the safety PIN, <b id="safety-pin"></b>.</p>
                </div>
            </header>
            <h2>This phone</h2>
            <form id="phone" class="controls"></form>
            <h2>Simulated devices</h2>
            <div id="devices"></div>
            <h2>Unbox another</h2>
            <form id="unbox" class="controls">
                <select name="kind" aria-label="Kind of device"></select>
                <button>Unbox</button>
                <p>Then add it in the app with the pairing code and a Wi-Fi network from its card.</p>
            </form>
            <h2>The phone’s radios</h2>
            <select id="radios" aria-label="The phone’s radios">
                <option value="working">Working</option>
                <option value="bluetoothOff">Bluetooth off</option>
                <option value="bluetoothDenied">Bluetooth denied</option>
                <option value="localNetworkDenied">Local network denied</option>
                <option value="outOfRange">Out of range</option>
            </select>
        </main>
        <aside>
            <h2>SMS inbox</h2>
            <ol id="sms" tabindex="0"></ol>
            <h2>Push inbox</h2>
            <ol id="push" tabindex="0"></ol>
        </aside>
    </body>
</html>
