const TITLES = new Set(
    `alhaja alhaji alh amb apostle arc barr barrister bishop capt chief col comrade dame deacon deaconess doctor dr
    elder engineer engr evang fr gen hajia hajiya high hon imam lady lolo madam malam mallam miss mr mrs ms oba otunba
    pastor pharm prof professor pst rev sen senator sheikh sir surv`.split(/\s+/),
);

const isTitle = (word) => TITLES.has(word.toLowerCase().replace(/[.(),]/g, ''));

/** The first name and any titles before it: "Dr." and "Emeka" from Dr. Emeka Okafor. A name of only titles stays whole. */
export function upToFirstName(words) {
    const nameAt = words.findIndex((word) => !isTitle(word));
    return nameAt < 0 ? words : words.slice(0, nameAt + 1);
}
