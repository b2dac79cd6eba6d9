import { fireEvent, render, screen } from '@testing-library/react-native';

import { Dialog } from '../Dialog';

function renderDialog() {
  const onDismiss = jest.fn();
  render(
    <Dialog visible title="Title" onDismiss={onDismiss}>
      {null}
    </Dialog>,
  );
  return onDismiss;
}

test.each(['requestClose', 'accessibilityEscape'])(
  'the %s event dismisses the dialog',
  (eventName) => {
    const onDismiss = renderDialog();
    fireEvent(screen.getByText('Title'), eventName);

    expect(onDismiss).toHaveBeenCalledTimes(1);
  },
);
