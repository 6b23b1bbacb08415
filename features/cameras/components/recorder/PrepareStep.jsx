import Button from '../../../../components/Button.jsx';
import Card from '../../../../components/Card.jsx';
import NumberedSteps from '../../../../components/NumberedSteps.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import Text from '../../../../components/Text.jsx';
import { useCopy } from '../../../../hooks/useCopy.js';
import { recorderSettings } from '../../utils/recorderSettings.js';

const STEPS = [
    'On the camera, turn on RTSP, with H.264 video and AAC sound.',
    'Install MediaMTX, which is free, on a computer that stays on.',
    'Save our settings there as mediamtx.yml. Put the camera’s RTSP address after “source”, then start it.',
];

export default function PrepareStep({ header, setUp: { recorderForm, suggested, setStep } }) {
    const { copy, icon } = useCopy();

    async function copySettings() {
        if (!(await copy(recorderSettings(suggested), 'Copied, with a new password'))) return;
        for (const [name, value] of Object.entries(suggested)) {
            recorderForm.setValue(name, value, { shouldDirty: true });
        }
    }

    return (
        <Screen {...header} footer={<Button title="Next" onPress={() => setStep('recorder')} />}>
            <Text variant="heading" level={2}>
                It needs a recorder at home
            </Text>
            <Card>
                <NumberedSteps steps={STEPS} />
                <Button kind="plain" size="small" icon={icon} title="Copy settings" onPress={copySettings} />
            </Card>
            <Text variant="small" ink="inkSoft" centred>
                Already running MediaMTX? Tap Next.
            </Text>
        </Screen>
    );
}
