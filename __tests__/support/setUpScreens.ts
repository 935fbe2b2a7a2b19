// Jest has no layout engine. FlashList's own jestSetup.js refers to an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 750, height: 1200 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 750, height: 1200 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 750, height: 100 }),
}));

// expo-router's test library installs Reanimated's partial mock on import. Restore the real module.
jest.requireActual('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
jest.requireActual('react-native-reanimated').setUpTests();
