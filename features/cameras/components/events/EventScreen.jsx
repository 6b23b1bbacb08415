import { Image } from 'expo-image';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../../../components/Button.jsx';
import Card from '../../../../components/Card.jsx';
import Text from '../../../../components/Text.jsx';
import FrameCover from '../../../../components/video/FrameCover.jsx';
import PictureTag from '../../../../components/video/PictureTag.jsx';
import VideoFrame from '../../../../components/video/VideoFrame.jsx';
import { hasCamera } from '../../../../functions/shared/cameras.js';
import { supports } from '../../../../functions/shared/devices.js';
import { cameraEvents } from '../../../../functions/shared/events/cameras.js';
import { timeSchema } from '../../../../functions/shared/fields.js';
import { ageInWords, SECOND_MS } from '../../../../functions/shared/time.js';
import { useMay } from '../../../../hooks/useMay.js';
import { useNow } from '../../../../hooks/useNow.js';
import { useOnScreen } from '../../../../hooks/useOnScreen.js';
import { goTo } from '../../../../services/navigation.js';
import DeviceScreen from '../../../devices/components/DeviceScreen.jsx';
import { useEventStill } from '../../hooks/useEventStill.js';

function coverFor({ isShown, problem, retry }) {
    if (isShown) return null;
    if (!problem) return <FrameCover title="Waiting for the picture" />;
    return <FrameCover icon="image-off-outline" title="No picture" text={problem} onRetry={retry} />;
}

function CameraEvent({ device, type, stillId, happenedAt }) {
    const now = useNow(5 * SECOND_MS);
    const onScreen = useOnScreen();
    const [fullscreen, setFullscreen] = useState(false);
    const still = useEventStill(device.id, { stillId, at: happenedAt ?? now });
    const { icon, words } = cameraEvents[type];
    const { title, body } = words({ device, data: { happenedAt } }, now);
    const cameraRoute = `/camera/${device.id}`;

    return (
        <>
            <VideoFrame
                fullscreen={fullscreen && onScreen}
                onFullscreen={still.isShown && setFullscreen}
                cover={coverFor(still)}
                tags={
                    still.isShown && (
                        <PictureTag
                            icon={icon}
                            words={happenedAt ? `Taken ${ageInWords(happenedAt, now)}` : 'Taken earlier'}
                        />
                    )
                }
            >
                {still.image && (
                    <Image
                        {...still.image}
                        accessibilityLabel={`Picture from ${device.name}`}
                        contentFit="contain"
                        style={StyleSheet.absoluteFill}
                    />
                )}
            </VideoFrame>
            <Card>
                <Text variant="heading" level={2}>
                    {title}
                </Text>
                <Text ink="inkSoft">{body}</Text>
            </Card>
            <Button size="large" icon="access-point" title="Live" onPress={goTo(cameraRoute)} />
            {happenedAt && supports(device, 'localRecord') && (
                <Button
                    kind="plain"
                    icon="play"
                    title="Play the recording"
                    onPress={goTo(`${cameraRoute}?at=${happenedAt}`)}
                />
            )}
        </>
    );
}

/** Staff are told of the doorbell but have no history, so they go straight to the live picture. */
function EventOf({ device }) {
    const { type, stillId, at } = useLocalSearchParams();
    const may = useMay(device);
    const isEvent = hasCamera(device) && Object.hasOwn(cameraEvents, type) && /^\w+$/.test(stillId);
    if (!isEvent || !may('history')) return <Redirect href={`/camera/${device.id}`} />;
    const happenedAt = timeSchema.safeParse(Number(at)).data || null;
    return <CameraEvent key={stillId} {...{ device, type, stillId, happenedAt }} />;
}

/** What a tap on a doorbell, motion or impact opens. It needs only what the push carries, so it waits for no listener. */
export default function EventScreen() {
    return (
        <DeviceScreen wide actions={null}>
            {(device) => <EventOf device={device} />}
        </DeviceScreen>
    );
}
