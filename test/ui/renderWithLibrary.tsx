import type { ReactElement } from 'react';
import { RuntimeContext } from '@/hooks/useRuntime';
import { openMemoryDriver } from '../library/memoryDriver';
import { TestDevice } from '../library/testDevice';
import { renderScreen } from './render';

export async function createDevice() {
  return new TestDevice(await openMemoryDriver()).launch();
}

/** Like `renderScreen`, on the device's real in-memory library and engine. */
export function renderWithLibrary(element: ReactElement, device: TestDevice) {
  return renderScreen(<RuntimeContext value={device.runtime}>{element}</RuntimeContext>);
}
