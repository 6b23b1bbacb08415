import { useState } from 'react';

import ChoiceList from './ChoiceList.jsx';
import Row from './Row.jsx';
import { useSetting } from '../../hooks/useSetting.js';
import Sheet from '../overlays/Sheet.jsx';
import Notice from '../states/Notice.jsx';
import Status from '../states/Status.jsx';
import Text from '../Text.jsx';

/** A row for a setting whose `options` open in a sheet, under a `question` and its `note`. A tap on one saves it. */
export default function ChoiceRow({ question, note, options, value, save, ...row }) {
    const [open, setOpen] = useState(false);
    const [problem, setProblem] = useState(null);
    const setting = useSetting(value, save, setProblem);

    async function choose(option) {
        setProblem(null);
        if (await setting.choose(option)) setOpen(false);
    }

    return (
        <>
            <Row detail={options[value]?.title} onPress={() => setOpen(true)} {...row}>
                {!open && problem && <Status tone="caution" words={`Not changed. ${problem}`} />}
            </Row>
            <Sheet open={open} title={question} onClose={() => setOpen(false)}>
                {Boolean(note) && <Text ink="inkSoft">{note}</Text>}
                <ChoiceList label={question} options={options} value={setting.value} onChange={choose} />
                {setting.busy ? <Status tone="neutral" words="Saving…" /> : <Notice text={problem} />}
            </Sheet>
        </>
    );
}
