export { ErrorPanel as ErrorBoundary } from '../components/panels/shell/ErrorPanel';
export { RootLayout as default } from '../components/panels/shell/RootLayout';

/** Keeps the tabs under any screen that a link opens, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
