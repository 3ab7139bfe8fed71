export { RootLayout as default } from '../features/navigation/RootLayout';

/** Puts the tabs beneath a screen that a link opens, so that going back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };
