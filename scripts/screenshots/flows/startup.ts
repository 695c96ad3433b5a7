import type { ScreenshotFlow } from '../ScreenshotFlow';

/** Restarts the app with the fault that `injectFault` sets up in the page. */
function createStartupFlow(name: string, expectedText: string, injectFault: () => void): ScreenshotFlow {
  return {
    name,
    async run(app, captureState): Promise<void> {
      await app.page.addInitScript(injectFault);
      await app.page.reload();
      await app.waitForText(expectedText);
      await captureState(name);
      // React logs each error that a boundary catches.
      app.loggedProblems = app.loggedProblems.filter(problem => !problem.includes('injected fault'));
    },
  };
}

export const flows: ScreenshotFlow[] = [
  createStartupFlow('startup-launch-screen', 'Foldout', () => {
    window.configureDevServices = services => {
      services.openDatabase = () => new Promise(() => undefined);
    };
  }),
  createStartupFlow('startup-database-unavailable', "Foldout can't open your library", () => {
    window.configureDevServices = services => {
      services.openDatabase = () => Promise.reject(new Error('file is not a database'));
    };
  }),
  createStartupFlow('startup-outdated-webview', 'Update Android System WebView', () => {
    window.configureDevServices = services => {
      services.pageRasterizer.isWebViewSupported = () => Promise.resolve(false);
    };
  }),
  createStartupFlow('startup-unexpected-error', 'Something went wrong', () => {
    window.configureDevServices = ({ systemActions }) => {
      const { hideLaunchScreen } = systemActions;
      systemActions.hideLaunchScreen = () => {
        systemActions.hideLaunchScreen = hideLaunchScreen;
        throw new Error('injected fault');
      };
    };
  }),
];
