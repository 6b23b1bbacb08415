import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import CodeEntry from '../../../components/fields/CodeEntry.jsx';

test.each(['012345', '012 345', '012-345\n', '012345 is your code. It lasts 10 minutes.'])(
    '%j is read as 012345',
    async (text) => {
        const onComplete = jest.fn();
        render(<CodeEntry label="Code" digits={6} onComplete={onComplete} />);
        fireEvent.changeText(screen.getByLabelText('Code'), text);
        expect(onComplete.mock.calls).toEqual([['012345']]);
        await waitFor(() => expect(screen.getByLabelText('Code')).toHaveDisplayValue(''), { timeout: 20000 });
    },
);

test('a code that lacks a digit is not submitted', () => {
    const onComplete = jest.fn();
    render(<CodeEntry label="Code" digits={6} onComplete={onComplete} />);
    fireEvent.changeText(screen.getByLabelText('Code'), '01234');
    expect(onComplete).not.toHaveBeenCalled();
});
