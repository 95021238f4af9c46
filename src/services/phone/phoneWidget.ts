import { requireNativeModule } from 'expo';
import type { WidgetBridge } from '../widgetBridge';

/** Swift and Kotlin in modules/widget. */
export const phoneWidget = requireNativeModule<WidgetBridge>('DuskstrideWidgetBridge');
