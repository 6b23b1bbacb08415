/** The digits of a typed or pasted code, even when the whole text message was pasted. */
export function readCode(text, digits) {
    const whole = text.match(/\d+/g)?.find((run) => run.length === digits);
    return whole ?? text.replace(/\D/g, '').slice(0, digits);
}
