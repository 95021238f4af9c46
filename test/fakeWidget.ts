import type { WidgetBridge } from '../src/services/widgetBridge';

export const createFakeWidget = (): WidgetBridge => ({ publish: async () => undefined });
