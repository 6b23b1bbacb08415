import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { isClaimedElsewhere } from '../../../functions/shared/devices.js';
import { useMay } from '../../../hooks/useMay.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';

function DismissibleNotice({ device, notice, dismissal, ...words }) {
    const dismiss = useWrite(() => callOwner('locks.dismissNotice', { deviceId: device.id, notice }));
    const may = useMay(device);
    return (
        <Notice icon="key-alert-outline" {...words}>
            {may('manage') && (
                <Button kind="plain" size="small" title={dismissal} busy={dismiss.busy} onPress={dismiss.run} />
            )}
        </Notice>
    );
}

/**
 * What the owner of a lock that was reset, or may have had another owner, must know about who can open it. A lock keeps
 * any keys from before its very first account, so one that was `justAdded` also says how many it has.
 */
export default function HandOverNotices({ device, justAdded }) {
    const { pinsErased, keysUnchecked, householdKeys } = device.lock;
    const erasesOldKeys = ['pending', 'confirmed'].includes(device.requests.owner?.status);
    const may = useMay(device);
    if (isClaimedElsewhere(device) || !may('control')) return null;
    return (
        <>
            {pinsErased && (
                <DismissibleNotice
                    device={device}
                    notice="pinsErased"
                    title="This lock was reset, so its guest PINs are gone"
                    text="Make a new PIN for each guest who still needs one."
                    dismissal="I understand"
                />
            )}
            {householdKeys === 0 && (
                <Notice
                    icon="fingerprint-off"
                    title="No fingerprint, card or household PIN opens this lock"
                    text="A reset or a new owner erases them all. Add your own at the lock before you close the door."
                />
            )}
            {justAdded && device.requests.owner?.status === 'confirmed' && householdKeys > 0 && (
                <Notice
                    tone="accent"
                    icon="fingerprint"
                    title={
                        householdKeys === 1
                            ? 'One fingerprint, card or PIN already opens this lock'
                            : `${householdKeys} fingerprints, cards and PINs already open this lock`
                    }
                    text="Clear any that your household did not add. Do that at the lock, as its manual describes."
                />
            )}
            {keysUnchecked && may('manage') && !erasesOldKeys && householdKeys !== 0 && (
                <DismissibleNotice
                    device={device}
                    notice="keysUnchecked"
                    title="Did this lock have another owner?"
                    text="If so, their fingerprints, cards and PINs may still open it. Clear them at the lock, as its manual describes, and add your own."
                    dismissal="I have checked"
                />
            )}
        </>
    );
}
