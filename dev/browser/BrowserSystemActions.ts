import { FakeSystemActions } from '../fakes/FakeSystemActions';

export class BrowserSystemActions extends FakeSystemActions {
  override async hideLaunchScreen(): Promise<void> {
    await super.hideLaunchScreen();
    document.getElementById('launch-screen')?.remove();
  }

  override setAppearance(appearance: string): void {
    super.setAppearance(appearance);
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  }
}
