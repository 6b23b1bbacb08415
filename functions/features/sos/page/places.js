import { drawMap, recentPart } from './map.js';
import { markup } from './markup.js';

export function mapAppUrl({ lat, lng }, { onApple }) {
    const point = `${lat.toFixed(5)},${lng.toFixed(5)}`;
    return onApple ? `maps://?ll=${point}&q=SOS` : `geo:${point}?q=${point}`;
}

function map(place, options) {
    const credit = options.tiles?.credit;
    return markup`<div class="map">${drawMap(place, options)}</div>
        ${credit && markup`<small class="credit">${credit}</small>`}`;
}

function noPhonePlace({ sharing }) {
    if (!sharing) return markup`<div class="words"><h2>No location</h2><p>Their phone never sent one.</p></div>`;
    return markup`<div class="words"><h2>No location yet</h2>
        <p>It will show here as soon as their phone sends one. Do not wait for it to get help.</p></div>`;
}

function viewSwitch({ trail }, { wholeTrail }) {
    if (wholeTrail) return markup`<a class="link" href="?">Show the latest part</a>`;
    return (
        recentPart(trail).length < trail.length && markup`<a class="link" href="?view=trail">Show the whole trail</a>`
    );
}

const factRow = ({ label, value, note, worrying }) => markup`<tr><th scope="row">${label}</th>
    <td class="${worrying && 'worrying'}"><b>${value}</b> <small>${note}</small></td></tr>`;

const facts = (place) => markup`<table>${place.facts.map(factRow)}</table>`;

const mapAppLink = ({ fix }, what, options) =>
    fix && markup`<a class="link ruled" href="${mapAppUrl(fix, options)}">Open the ${what}’s place in maps</a>`;

function phoneCard(model, options) {
    const oneOfSeveral = model.vehicles.length > 0;
    return markup`<div class="card">
        ${oneOfSeveral && model.fix && markup`<div class="title"><h2>Their phone</h2><small>The one that sent the SOS.</small></div>`}
        ${model.fix ? map(model, options) : noPhonePlace(model)}${viewSwitch(model, options)}${facts(model)}
        ${oneOfSeveral && mapAppLink(model, 'phone', options)}
    </div>`;
}

const vehicleCard = (vehicle, options) => markup`<div class="card">
    <div class="title"><h2>Their vehicle: ${vehicle.name}</h2>
    <small>${vehicle.fix ? 'They may not be with it.' : 'Its tracker has sent no position.'}</small></div>
    ${vehicle.fix && map(vehicle, options)}${facts(vehicle)}${mapAppLink(vehicle, 'vehicle', options)}
</div>`;

/** A card for the phone and one for each vehicle. The phone leads only while it is still reporting. */
export function placeCards(model, options) {
    const phone = model.facts && phoneCard(model, options);
    const vehicles = model.vehicles.map((vehicle) => vehicleCard(vehicle, options));
    return markup`<div class="places">${model.fixIsLive ? [phone, vehicles] : [vehicles, phone]}</div>`;
}
