import { fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { getAnimatedStyle, ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

import { SettingsPanel } from '../../components/panels/settings/SettingsPanel';
import { createDemoStorage } from '../../dev/demo/createDemoStorage';
import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import { advanceTime } from '../support/advanceTime';
import { EMPTY_TABS } from '../support/emptyTabs';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

function renderSettings(storage = createDemoStorage('in-progress'), overrides = {}) {
  return renderApp({
    initialUrl: '/settings',
    storage,
    overrides: { ...EMPTY_TABS, ...overrides },
  });
}

const getHoldButton = () => screen.getByRole('button', { name: /Hold for 3 seconds/ });

async function holdResetButton(durationMs: number) {
  fireEvent(getHoldButton(), 'pressIn');
  await advanceTime(durationMs);
}

describe('settings', () => {
  test('default to normal, both checks on, and the right hand', async () => {
    await renderSettings(createMemoryStorage());

    expect(screen.getByRole('radio', { name: /Normal/ })).toBeChecked();
    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(2);
    expect(screen.getByRole('radio', { name: /Right/ })).toBeChecked();
  });

  test.each([
    ['radio', /Hard/, true],
    ['switch', /Ending check/, false],
    ['switch', /Overshoot check/, false],
    ['radio', /Left/, true],
  ] as const)('keep a change of the %s %s after a restart', async (role, name, checked) => {
    const app = await renderSettings();
    await pressControl(name, role);
    app.unmount();

    await renderSettings(app.storage);

    expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
  });
});

describe('reset', () => {
  async function openResetDialog(overrides = {}) {
    const app = await renderSettings(createDemoStorage('in-progress'), overrides);
    await pressControl(/Reset all progress/);
    return app;
  }

  test('warns of the flowers that will be lost', async () => {
    await openResetDialog();

    expect(screen.getByText(/花まる24個/)).toBeOnTheScreen();
  });

  test('removes all but the settings after a 3 s hold', async () => {
    const app = await openResetDialog();

    await holdResetButton(3000);

    expect(screen.getByText('Progress was reset')).toBeOnTheScreen();
    expect(await app.storage.getAllKeys()).toEqual(['settings']);
  });

  test('does not add up two shorter holds', async () => {
    const app = await openResetDialog();

    await holdResetButton(2900);
    fireEvent(getHoldButton(), 'pressOut');
    await holdResetButton(2900);

    expect(await app.storage.getAllKeys()).toContain('progress');
  });

  test("is cancelled by Android's back button during a hold", async () => {
    const app = await openResetDialog();
    await holdResetButton(2900);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await advanceTime(1000);

    expect(screen.queryByText('Reset all progress?')).toBeNull();
    expect(await app.storage.getAllKeys()).toContain('progress');
  });

  test('fills its indicator over 3 s under reduced motion', async () => {
    const renderWithReducedMotion = () => (
      <>
        <ReducedMotionConfig mode={ReduceMotion.Always} />
        <SettingsPanel />
      </>
    );
    // Reanimated warns whenever the setting is overridden.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await openResetDialog({ '(tabs)/settings': renderWithReducedMotion });

    await holdResetButton(1500);

    const { width } = getAnimatedStyle(screen.getByTestId('hold-fill'));
    expect(parseFloat(String(width))).toBeCloseTo(50, -1);
  });

  test('has a screen-reader action in place of the hold', async () => {
    await openResetDialog();
    const [action] = getHoldButton().props.accessibilityActions;

    fireEvent(getHoldButton(), 'accessibilityAction', { nativeEvent: { actionName: action.name } });

    expect(await screen.findByText('Progress was reset')).toBeOnTheScreen();
  });

  test('reports a failure, and can be retried', async () => {
    const app = await openResetDialog();
    app.storage.injectFault('multiRemove', 'throw', { callCount: 2 });
    await holdResetButton(3000);
    expect(await screen.findByText("Couldn't reset progress")).toBeOnTheScreen();

    await holdResetButton(3000);

    expect(screen.getByText('Progress was reset')).toBeOnTheScreen();
  });
});

describe('About', () => {
  async function openAbout() {
    await renderSettings();
    await pressControl(/About and licences/);
  }

  test('shows the version and the no-data promise', async () => {
    await openAbout();

    expect(screen.getByText(/バージョン \d+\.\d+\.\d+/)).toBeOnTheScreen();
    expect(screen.getByText('This app collects no data')).toBeOnTheScreen();
  });

  test('opens the licence of a credited work', async () => {
    await openAbout();

    await pressControl(/KanjiVG/);

    expect(screen.getByText('Attribution-ShareAlike 3.0 Unported')).toBeOnTheScreen();
  });

  test('opens the licence of a library with a scoped name', async () => {
    await openAbout();
    await pressControl(/Open-source libraries/);

    await pressControl(/@babel\/runtime/);

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });

  test('leads to List from a link to an unknown licence', async () => {
    const app = await renderApp({ initialUrl: '/licence?name=unknown' });

    expect(app.getPathname()).toBe('/');
  });
});
