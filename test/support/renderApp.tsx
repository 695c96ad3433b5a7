import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createTestServices, type TestServices } from './createTestServices';

/** Starts the whole app and waits until its launch screen is gone. */
export async function renderApp(services: TestServices = createTestServices()) {
  services.systemActions.isLaunchScreenVisible = true;
  render(<App services={services} />);
  await waitFor(() => expect(services.systemActions.isLaunchScreenVisible).toBe(false));
  return services;
}

export async function restartApp(services: TestServices) {
  await screen.unmountAsync();
  return renderApp(services);
}

export function pressBackButton(services: TestServices) {
  return act(async () => services.backButton.press());
}
