import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';
import { backButton } from './backButton';

function pressBack() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('with a sheet above the editor', () => {
  beforeEach(async () => {
    await renderApp({}, { backButton });
    await pressButton('Log an experience');
    await pressButton('Add ingestion');
    await screen.findByLabelText('Search substances');
  });

  test('Back closes only the sheet', async () => {
    await pressBack();

    expect(screen.queryByLabelText('Search substances')).toBeNull();
    expect(screen.getByRole('button', { name: 'Add ingestion' })).toBeVisible();
  });

  test('a second Back, once the sheet has gone, leaves the editor', async () => {
    await pressBack();
    await act(() => jest.advanceTimersByTimeAsync(250));
    await pressBack();

    expect(await screen.findByText('No experiences yet')).toBeVisible();
  });
});
