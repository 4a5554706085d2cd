import { fireEvent, render, screen } from '@testing-library/react-native';

import { DialogHost } from '../../components/DialogHost';
import { AppProvider } from '../../contexts/AppContext';
import { createFeedbackStore } from '../../stores/feedbackStore';

// iOS shows dialogs in a window overlay, which the browser tests never render.
test('a dialog resolves with the button that is pressed', async () => {
  const feedbackStore = createFeedbackStore();
  const result = feedbackStore.getState().openDialog({ title: 'Delete?', confirmLabel: 'Yes' });
  render(
    <AppProvider services={{}} stores={{ feedbackStore }}>
      <DialogHost />
    </AppProvider>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Yes' }));

  expect(await result).toBe(true);
});
