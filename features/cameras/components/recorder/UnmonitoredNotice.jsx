import Notice from '../../../../components/states/Notice.jsx';

export default function UnmonitoredNotice() {
    return (
        <Notice
            tone="neutral"
            icon="bell-off-outline"
            title="Not monitored"
            text="This camera never reports to Maigadi, so you get no alert if it stops working."
        />
    );
}
