/** GSM-7 is the alphabet of an ordinary SMS. One character from outside it would cut a part from 160 characters to 70. */

export const PART_CHARS = 160;

/** Letters that are not a plain one with a mark: Hausa's hooks, other West African letters, and Europe's. */
const LETTERS = {
    ...{ ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y', ŋ: 'ng', ǝ: 'e', ə: 'e', ɛ: 'e', ɔ: 'o', ɍ: 'r' },
    ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', '’': "'", '‘': "'", ʼ: "'" },
};

function foldLetter(letter) {
    const plain = LETTERS[letter.toLowerCase()] ?? '';
    return letter === letter.toLowerCase() ? plain : plain.replace(/^./, (first) => first.toUpperCase());
}

/** Latin text as ASCII; other scripts are dropped. For the phone, where any-ascii's tables would add half a megabyte. */
export const foldLatin = (text) => text.normalize('NFKD').replace(/[^ -~]/gu, foldLetter);

/** A name in characters that GSM-7 has. `toAscii` can bring more scripts. */
export const foldName = (name, toAscii = foldLatin) =>
    toAscii(name.replace(/[\p{So}\p{Sk}]/gu, ' ')).replace(/[^ -Z_a-z]/g, '');
