/**
 * The few words that are not only in English: the texts to people without the app, and the alert screen's steps. They
 * are model-translated, and no native speaker has checked them. Whatever a language lacks is given in English.
 *
 * `where` is the home, the device and the time. `advice` is by kind of incident, and `steps` by the keys of its steps.
 */
export const TRANSLATIONS = {
    en: {
        active: (where) => ` alarm at ${where}.`,
        earlier: (where) => ` alarm went off at ${where}. Please check on them.`,
        over: (where) => ` alarm is over at ${where}. All clear.`,
        owner: 'Owner',
    },
    pcm: {
        active: (where) => ` alarm dey ring for ${where}.`,
        earlier: (where) => ` alarm bin ring for ${where}. Abeg go check dem.`,
        over: (where) => ` alarm don stop for ${where}. E don clear.`,
        owner: 'Owner',
        advice: {
            gas: 'Warn dem or call 112. No press bell, no light fire.',
            smoke: 'Warn dem or call 112. No enter inside.',
        },
        steps: {
            leave: 'Make everybody comot.',
            switches: 'No touch any switch.',
            flames: 'No light fire.',
            generator: 'No on generator.',
            cylinder: 'Lock the cylinder if e safe.',
            smoke: 'Bend low, under the smoke.',
            hotDoor: 'No open door wey hot.',
            doors: 'Close door as you dey comot.',
            stayOut: 'No go back inside.',
        },
    },
    ha: {
        active: (where) => `: Ƙararrawa na ƙara a ${where}.`,
        earlier: (where) => `: Ƙararrawa ta yi ƙara a ${where}. Don Allah a duba su.`,
        over: (where) => `: Ƙararrawa ta tsaya a ${where}. Komai ya lafa.`,
        owner: 'Mai gida',
        advice: {
            gas: 'Gargaɗe su ko kira 112. Kada a danna ƙararrawa ko kunna wuta.',
            smoke: 'Gargaɗe su ko kira 112. Kada a shiga.',
        },
        steps: {
            leave: 'Fitar da kowa waje.',
            switches: 'Kada a taɓa makunnin wuta.',
            flames: 'Kada a kunna wuta.',
            generator: 'Kada a tayar da janareta.',
            cylinder: 'Rufe tukunyar gas idan babu haɗari.',
            smoke: 'Sunkuya ƙasa da hayaƙi.',
            hotDoor: 'Kada a buɗe ƙofa mai zafi.',
            doors: 'Rufe ƙofofi bayan an fita.',
            stayOut: 'Kada a koma ciki.',
        },
    },
    yo: {
        active: (where) => `: Agogo ewu ń dún ní ${where}.`,
        earlier: (where) => `: Agogo ewu dún ní ${where}. Jọ̀wọ́ lọ wò wọ́n.`,
        over: (where) => `: Agogo ewu ti dákẹ́ ní ${where}. Ewu ti kọjá.`,
        owner: 'Onílé',
        advice: {
            gas: 'Kìlọ̀ fún wọn tàbí pe 112. Má ṣe tẹ agogo, má ṣe tan iná.',
            smoke: 'Kìlọ̀ fún wọn tàbí pe 112. Má ṣe wọlé.',
        },
        steps: {
            leave: 'Kó gbogbo ènìyàn jáde.',
            switches: 'Má ṣe fọwọ́ kan swíìṣì.',
            flames: 'Má ṣe tan iná.',
            generator: 'Má ṣe tan jẹnẹrétọ̀.',
            cylinder: 'Ti sílíńdà gáàsì bí kò bá léwu.',
            smoke: 'Bẹ̀rẹ̀ mọ́lẹ̀ lábẹ́ èéfín.',
            hotDoor: 'Má ṣe ṣí ilẹ̀kùn tó gbóná.',
            doors: 'Ti àwọn ilẹ̀kùn lẹ́yìn rẹ.',
            stayOut: 'Má ṣe padà wọlé.',
        },
    },
    ig: {
        active: (where) => `: Mkpu na-ada na ${where}.`,
        earlier: (where) => `: Mkpu dara na ${where}. Biko gaa lelee ha.`,
        over: (where) => `: Mkpu akwụsịla na ${where}. Nsogbu agafeela.`,
        owner: 'Onye nwe ụlọ',
        advice: {
            gas: 'Gwa ha ma ọ bụ kpọọ 112. Apịla mgbịrịgba, amụnyela ọkụ.',
            smoke: 'Gwa ha ma ọ bụ kpọọ 112. Abanyela n’ime.',
        },
        steps: {
            leave: 'Kpọpụta onye ọ bụla.',
            switches: 'Emetụla swich ọ bụla aka.',
            flames: 'Amụnyela ọkụ.',
            generator: 'Agbanyela jenereto.',
            cylinder: 'Mechie silinda gas ma nsogbu adịghị.',
            smoke: 'Hulata ala, n’okpuru anwụrụ ọkụ.',
            hotDoor: 'Emepela ụzọ dị ọkụ.',
            doors: 'Mechie ụzọ ma ị pụọ.',
            stayOut: 'Alaghachila n’ime ụlọ.',
        },
    },
};
