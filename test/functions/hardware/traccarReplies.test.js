import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { MINUTE_MS } from '../../../functions/shared/time.js';
import { sendJson } from '../../support/ownHardware.js';
import { answerWith, car, driveEachMinute, sentTypes, world } from '../../support/traccarWorld.js';

describe('the reply', () => {
    const [CUT, RESTORED] = ['acknowledged, cut', 'acknowledged, running'];
    const REPLIES = [
        ['cut', { result: 'DYD=Success!\0\0' }, CUT],
        ['cut', { result: 'Cut off the fuel supply: Success!' }, CUT],
        ['cut', { result: 'Already in the state of  fuel supply cut off, the command is not running!' }, CUT],
        ['cut', { result: 'GPS not fixed, Cut off the fuel supply operation delay execution!' }, 'sent, in doubt'],
        ['cut', { result: 'DYD=Unvalued Fix' }, 'declined, running'],
        ['cut', { result: 'DYD=Speed Limit, Speed 40km/h' }, 'declined, running'],
        ['cut', { result: 'S20,DONE,101500' }, CUT],
        ['cut', { result: 'S20,ERROR,101500' }, 'declined, running'],
        ['cut', { event: 'jt' }, CUT],
        ['cut', { blocked: true }, CUT],
        ['cut', { blocked: 1, result: 'Relay OK' }, CUT],
        ['cut', { blocked: false, result: 'Relay OK' }, 'sent, in doubt'],
        ['cut', { result: 'HFYD=Success!' }, 'sent, in doubt'],
        ['restore', { result: 'HFYD=Success!' }, RESTORED],
        ['restore', { result: 'Restore fuel supply: Success!\0' }, RESTORED],
        ['restore', { result: 'Already in the state of fuel supply to resume,the command is not running!' }, RESTORED],
        ['restore', { result: 'S20,OK,101500' }, RESTORED],
        ['restore', { result: 'HFYD=Fail!' }, 'declined, cut'],
        ['restore', { result: 'S20,DONE,101500' }, RESTORED],
        ['restore', { event: 'kt' }, RESTORED],
        ['restore', { blocked: false }, RESTORED],
        ['restore', { blocked: 0 }, RESTORED],
        ['restore', { event: 'jt' }, 'sent, cut'],
    ];
    for (const [action, attributes, outcome] of REPLIES) {
        test(`${JSON.stringify(attributes)} leaves a ${action} ${outcome}`, async () => {
            if (action === 'restore') await car.says({ blocked: true });
            await car.command(action);
            await car.says(attributes);
            assert.equal(await car.outcome(), outcome);
        });
    }

    test('in unknown words is kept for the owner, and the next is credited to the next command', async () => {
        await car.command('cut');
        await car.says({ result: 'Corte\r\nactivo\0' });
        await world.pass(MINUTE_MS);
        assert.deepEqual(
            [await car.outcome(), (await car.read()).vehicle.engine.command.reply],
            ['noAnswer, in doubt', 'Corte activo'],
        );
        await car.command('restore');
        await car.says({ result: 'S20,OK' });
        assert.equal(await car.outcome(), RESTORED);
    });

    test('is not spent on a command that was lost hours ago', async () => {
        await car.command('cut');
        await world.pass(90 * MINUTE_MS);
        await car.command('restore');
        await car.says({ result: 'S20,OK' });
        assert.equal(await car.outcome(), RESTORED);
    });

    test('of an unchanged relay confirms no restore that Traccar never took', async () => {
        await car.command('cut');
        answerWith(502);
        await car.command('restore');
        await car.says({ blocked: false });
        assert.equal(await car.outcome(), 'sent, in doubt');
    });

    test('counts when a position has overtaken it, but not against a later word from the relay', async () => {
        await car.command('cut');
        const repliedAt = world.now();
        await world.pass(MINUTE_MS);
        await car.drives(0);
        await car.says({ result: 'DYD=Success!' }, { heardAt: repliedAt });
        assert.equal(await car.outcome(), CUT);

        await car.says({ blocked: true });
        await car.says({ result: 'HFYD=Success!' }, { heardAt: repliedAt + MINUTE_MS });
        assert.equal(await car.outcome(), CUT);
    });

    test('to a restore, if spent on a lost cut, is asked for again', async () => {
        await car.command('cut');
        await world.pass(20 * MINUTE_MS);
        await car.command('restore');
        await car.says({ result: 'S20,DONE' });
        await driveEachMinute(1);
        assert.deepEqual(sentTypes(), ['engineStop', 'engineResume', 'engineResume']);
        await car.says({ result: 'S20,DONE' });
        assert.equal(await car.outcome(), RESTORED);
    });

    test('to one command never confirms the next, even when it is repeated', async () => {
        await car.command('restore');
        await car.command('cut');
        await sendJson(car.address, await car.says({ result: 'S20,DONE' }));
        assert.equal(await car.outcome(), 'sent, in doubt');
        await car.says({ result: 'S20,DONE' });
        assert.equal(await car.outcome(), CUT);
    });
});
