import { expect, test } from '../support/fixtures.js';

const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('1. Empty start', async ({ app }) => {
    await app.sees('Nothing is being watched yet');
    await expect(app.button('Add your first device')).toBeVisible();
    await app.look('home-empty');
});

test('a number that cannot work gets a message that names the cause', async ({ visitor }) => {
    await visitor.open('/');
    await visitor.field('Phone number').waitFor();
    await visitor.look('sign-in');
    const causes = {
        '+44 7911 123456': 'not Nigerian',
        '01 271 2345': 'landline',
        '0803 123 456': 'A digit is missing',
    };
    for (const [number, cause] of Object.entries(causes)) {
        await visitor.type('Phone number', number);
        await visitor.tap('Send code');
        await visitor.sees(cause);
    }
    await visitor.look('sign-in-bad-number');
});

test('the code takes focus, a pasted message works, and the session outlasts a restart', async ({ visitor, phone }) => {
    const code = await visitor.requestCode(phone);
    await visitor.page.keyboard.type(another(code));
    await visitor.sees('Wrong code. 4 tries left.');
    await visitor.look('sign-in-code');

    await visitor.type('Sign-in code', `${code} is your Maigadi code. It lasts 10 minutes.`);
    await visitor.sees('Add your first device');
    await visitor.page.reload();
    await visitor.sees('Add your first device');
});

test('five wrong codes lock sign-in and show the time left', async ({ visitor, phone }) => {
    const wrong = another(await visitor.requestCode(phone));
    for (const words of ['4 tries left', '3 tries left', '2 tries left', '1 try left', 'Try again in 10 min']) {
        await visitor.type('Sign-in code', wrong);
        await visitor.sees(words);
    }
    await expect(visitor.button('Resend code')).toHaveCount(0);
    await visitor.look('sign-in-locked');
});

test('a network failure is not a wrong code, and Retry finishes', async ({ visitor, phone }) => {
    const code = await visitor.requestCode(phone);
    const loseReply = (route) => route.fetch().then(() => route.abort());
    await visitor.page.route('**/verifyCode', loseReply, { times: 1 });
    await visitor.page.route('**/accounts:signInWithCustomToken*', (route) => route.abort());
    await visitor.type('Sign-in code', code);
    await Promise.all([visitor.page.waitForRequest('**/accounts:signInWithCustomToken*'), visitor.tap('Retry')]);
    await visitor.sees('No connection');
    await visitor.seesNo('Wrong code');
    await visitor.look('sign-in-no-connection');

    await visitor.page.unrouteAll();
    await visitor.tap('Retry');
    await visitor.sees('Add your first device');
    for (const name of ['Settings', /^Phones/]) await visitor.tap(name);
    await visitor.sees('No other phone is signed in.');
});
