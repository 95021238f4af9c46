import type { WidgetBridge } from '../widgetBridge';

export const phoneWidget = {} as WidgetBridge;
