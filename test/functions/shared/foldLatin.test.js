import assert from 'node:assert/strict';
import { test } from 'node:test';

import anyAscii from 'any-ascii';

import { foldLatin } from '../../../functions/shared/gsm.js';

test('the phone folds a Latin name just as the server does, so both send the same text', () => {
    const names = ['Ọláṣùbọ̀mí Ẹ̀bùn', 'Ɗanjuma Ɓello Ƙasim ʼƳar’adua', 'Ṅgọzị Ụzọ', 'Ŋɔzɛ', 'Søren Łukasz Weiß Çelik'];
    for (const name of names) {
        for (const spelt of [name, name.toUpperCase(), name.toLowerCase(), name.normalize('NFD')]) {
            assert.equal(foldLatin(spelt), anyAscii(spelt));
        }
    }
});
