/** The part of Jest that a handset uses. */
declare const jest: {
  doMock(name: string, factory: () => unknown): void;
  resetModules(): void;
  requireActual<Module>(name: string): Module;
};

export const load = <Module>(name: string) => jest.requireActual<Module>(name);

/** Forgets every loaded module, as the end of the app's process does, and puts these in place of native ones. */
export function resetModules(standIns: Record<string, object>): void {
  jest.resetModules();
  const factories = {
    '@react-native-community/netinfo': () => load('@react-native-community/netinfo/jest/netinfo-mock'),
    'react-native-safe-area-context': () =>
      load<{ default: object }>('react-native-safe-area-context/jest/mock').default,
    'react-native-reanimated': () => ({}),
  };
  for (const [name, factory] of Object.entries(factories)) jest.doMock(name, factory);
  for (const [name, standIn] of Object.entries(standIns)) jest.doMock(name, () => standIn);
  load('react-native-gesture-handler/jestSetup');
}
