import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** While there is a `stepBack(leave)`, the phone's own Back calls it instead of leaving the screen. */
export function useStepBack(stepBack) {
    const navigation = useNavigation();
    usePreventRemove(Boolean(stepBack), ({ data: { action } }) => {
        const leave = () => navigation.dispatch(action);
        return BACK_ACTIONS.includes(action.type) ? stepBack(leave) : leave();
    });
}
