/** An invented island round the demo's home. Its main roads are the made-up drives, so a car is always on a street. */
import { between, centreOf, chanceAt, directionOf, leftOf, moved, sidesOf, smoothed } from './plane.js';
import { planTown } from './townPlan.js';
import { distanceM } from '../../functions/shared/geo.js';
import { LAGOS_HOME, lagosDrive } from '../drives/lagosDrive.js';
import { ROADS } from '../drives/schoolRun.js';

const inMetres = (corners) => corners.map((corner) => corner.map((km) => 1000 * km));

/** Reads corners that are written as "east,north east,north", in kilometres from home. */
const line = (text) => inMetres(text.split(' ').map((corner) => corner.split(',').map(Number)));

function cornersOf(fixes) {
    const offset = (fix, axis) =>
        Math.sign(fix[axis] - LAGOS_HOME[axis]) * distanceM(LAGOS_HOME, { ...LAGOS_HOME, [axis]: fix[axis] });
    const bends = fixes
        .slice(0, -1)
        .filter(({ heading }, index) => index === 0 || heading !== fixes[index + 1].heading);
    return bends.map((fix) => [offset(fix, 'lng'), offset(fix, 'lat')]);
}

const NORTH_SHORE = line('9.2,-1 9,0.9 7.9,2.7 6.2,3.9 4.4,4.3 2.6,4.1 0.8,3.5 -1,3.7 -2.5,3.4 -3.3,2.4 -3.5,0.6');
const SOUTH_SHORE = line('-3.5,0.6 -2.9,-1 -1.3,-1.7 0.6,-2 2.3,-2.3 4.2,-2.3 6,-2.5 8.4,-2.2 9.2,-1');
const TOWN = [...SOUTH_SHORE.slice(1), ...NORTH_SHORE.slice(1)];

const MAIN_ROADS = [
    ['Flamingo Crescent', cornersOf(lagosDrive())],
    ['College Road', inMetres(ROADS.toSchool)],
    ['Harmattan Expressway', inMetres(ROADS.toMarket)],
    ['Market Road', inMetres(ROADS.fromMarket)],
    ['Kingfisher Way', inMetres(ROADS.roundTheIsland)],
    ['Lagoon Drive', NORTH_SHORE],
    ['Ocean Road', SOUTH_SHORE],
    ['Unity Avenue', line('0.9,0.1 2.5,0.3 4.4,0.7 6.1,0.6 7.8,0.8 9,0.9')],
    ['Iroko Road', line('2.6,1.6 2.5,0.3 2.4,-1.2 2.3,-2.3')],
    ['Cowrie Road', line('4.4,4.3 4.2,3.3 4.5,1.9 4.4,0.7 4.3,-0.9 4.2,-2.3')],
    ['Calabash Road', line('6.6,2.3 6.1,0.6 5.9,-1.7 6,-2.5')],
    ['Weavers’ Road', line('2.6,1.6 4.5,1.9 6.6,2.3 7.9,2.7')],
    ['Ferry Road', line('-0.5,1 1.1,1.3 0.9,2.5 0.8,3.5')],
    ['Mangrove Road', line('-1,3.7 -0.8,2.3 0.9,2.5 2.9,3 2.6,4.1')],
    ['Beach Road', line('-1.4,0.2 -1.3,-1.7')],
    ['Jetty Road', line('-2.6,1.1 -3.5,0.6')],
    ['Canoe Road', line('-2.3,2.6 -2.5,3.4')],
    ['Coconut Road', line('0.8,-0.9 0.6,-2')],
    ['Lighthouse Road', line('7.5,-1.4 8.4,-2.2')],
].map(([name, corners]) => ({ name, line: corners }));

const LANDMARKS = [
    ['Sunbird School', 'campus', '4.1,3.38', 12],
    ['Cowrie Market', 'market', '7.45,-1.3', 16],
    ['Flamingo Park', 'park', '0.08,0.18', 12],
    ['Heron Lake', 'lake', '0.38,0.56', 12],
    ['Island Golf Club', 'park', '3.4,1.1', 80],
    ['Unity Hospital', 'campus', '1.02,-0.05', 8],
    ['Palm Arcade', 'market', '-0.4,-0.08', 6],
    ['Mangrove Reserve', 'park', '-1.7,3', 90],
    ['Kingfisher Gardens', 'park', '-1.5,1.3', 30],
    ['Polo Ground', 'park', '6.9,-0.1', 45],
    ['Egret Lake', 'lake', '5.3,2.5', 35],
    ['Island Polytechnic', 'campus', '3.3,-1.7', 35],
].map(([name, use, at, hectares]) => ({ name, use, at: line(at)[0], mostM2: hectares * 1e4 }));

const AREAS = [
    ['Flamingo Estate', '0,1.7'],
    ['Old Jetty', '-2.2,-0.3'],
    ['Palm Shore', '-0.3,-1'],
    ['Sunbird Hill', '3.6,2.4'],
    ['Iroko Town', '3.4,-0.3'],
    ['Weavers’ Quarter', '5.6,1.4'],
    ['Cowrie Point', '6.9,-0.8'],
    ['The Lagoon', '0.6,4.8', 'water'],
    ['The Ocean', '5.6,-3.5', 'water'],
].map(([name, at, use = 'district']) => ({ name, use, at: line(at)[0] }));

const CREEK = line('1.5,4.6 1.9,3.5 1.5,2.9 2,2.1 1.7,1.2 1.9,0.6 1.4,-0.2 1.8,-0.8 1.4,-1.6 1.6,-2.8');

const STREET_NAMES =
    'Almond Baobab Bamboo Cashew Cedar Coral Ebony Egret Guava Hibiscus Indigo Jacaranda Kola Mahogany Mango Neem Obeche Orchid Pawpaw Pelican Plantain Raffia Shea Tamarind Teak Udala'.split(
        ' ',
    );
const STREET_KINDS = ['Street', 'Street', 'Close', 'Lane'];

/** The shore lies some way outside the ring of coast roads, with bays and headlands. */
function shoreAt(leastM) {
    const points = sidesOf(TOWN).flatMap(([from, to]) =>
        [0.1, 0.5, 0.9].map((share) => {
            const onRoad = between(from, to, share);
            return moved(onRoad, leftOf(directionOf(from, to)), -leastM(onRoad) - 240 * chanceAt(onRoad));
        }),
    );
    return smoothed(points, { closed: true });
}

function named(street) {
    const pick = (words, salt) => words[Math.floor(chanceAt(centreOf(street.line), salt) * words.length)];
    return { ...street, name: `${pick(STREET_NAMES, 1)} ${pick(STREET_KINDS, 2)}` };
}

export function inventIsland() {
    const { streets, blocks } = planTown(
        MAIN_ROADS.map((road) => road.line),
        LANDMARKS,
    );
    return {
        roads: MAIN_ROADS,
        streets: streets.map(named),
        blocks,
        areas: AREAS,
        creek: smoothed(CREEK),
        town: TOWN,
        land: shoreAt(() => 110),
        beach: shoreAt(([, north]) => (north < -900 ? 230 : 125)),
    };
}
