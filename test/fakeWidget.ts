import { createStore, type StoreApi } from 'zustand/vanilla';
import type { WidgetBridge } from '../src/services/widgetBridge';
import type { WidgetSnapshot } from '../src/widget/types';

interface FakeWidget extends WidgetBridge {
  /** The last one published; null before the first. */
  snapshot: StoreApi<WidgetSnapshot | null>;
}

export function createFakeWidget(): FakeWidget {
  const snapshot = createStore<WidgetSnapshot | null>(() => null);
  return { snapshot, publish: async (json) => snapshot.setState(JSON.parse(json), true) };
}
