import { MINUTE_MS } from '../../../functions/shared/time.js';
import { expect, test } from '../../support/fixtures.js';

const skipAhead = ({ page }, aheadMs) =>
    page.evaluate((ms) => {
        const { now } = Date;
        Date.now = () => now() + ms;
    }, aheadMs);

test('another code is offered after the wait, and again after a lock', async ({ visitor, phone }) => {
    const wrong = (await visitor.requestCode(phone)) === '000000' ? '111111' : '000000';
    await skipAhead(visitor, MINUTE_MS);
    await expect(visitor.button('Resend code')).toBeVisible();
    await visitor.look('sign-in-resend');

    for (const words of ['4 tries left', '3 tries left', '2 tries left', '1 try left', 'Try again in']) {
        await visitor.type('Sign-in code', wrong);
        await visitor.sees(words);
    }
    await skipAhead(visitor, 10 * MINUTE_MS);
    await visitor.sees('You can try again');
    await visitor.seesNo('Too many wrong codes');
    await visitor.look('sign-in-lock-over');

    // Only the phone's clock has moved.
    await visitor.tap('Resend code');
    await visitor.sees('Sign-in is locked for this number');
});
