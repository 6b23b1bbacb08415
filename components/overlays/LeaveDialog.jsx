import Dialog from './Dialog.jsx';

/**
 * Asks before a form is left. It is open while `leaving` is set, which holds the `leave` function from `useStepBack`.
 */
export default function LeaveDialog({ leaving, ...dialog }) {
    return (
        <Dialog
            local
            open={Boolean(leaving)}
            text="What you typed will be lost."
            confirm="Leave"
            cancel="Stay"
            onConfirm={leaving?.leave}
            {...dialog}
        />
    );
}
