import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Day } from '../dates';
import type { TemplateDraft } from '../templates/types';

export type TabParams = {
  /** Both come from links, so the screen checks them: "month" with "2027-03", "day" with "today". */
  Calendar: { view?: string; date?: string } | undefined;
  /** From links too: "2027-03" or "2027". */
  Reports: { period?: string } | undefined;
  Templates: undefined;
  Indicators: undefined;
  Settings: undefined;
};

export type FormWithType = 'WorkoutForm' | 'TemplateForm';

/** How the activity picker answers the form that opened it. */
interface PickedType {
  pickedTypeId?: string;
}

/** Forms and details open above the tabs. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** It edits the date's night, if there is one, unless a new entry is asked for. */
  SleepForm: { date: string; isNew?: boolean };
  WorkoutForm: { id?: string; date?: Day } & PickedType;
  TemplateForm: { id?: string; draft?: TemplateDraft } & PickedType;
  PlanWeeks: { templateId: string };
  ActivityTypes: undefined;
  ActivityPicker: { selectedId: string; returnTo: FormWithType };
  ActivityTypeForm: { id?: string; name?: string; returnTo?: FormWithType };
  Indicator: { id: string };
  IndicatorForm: { id: string } | undefined;
  IndicatorValueForm: { id: string } | { date: Day; indicatorId?: string };
  RestorePreview: undefined;
  ImportPreview: undefined;
};

export type ScreenName = keyof TabParams | Exclude<keyof StackParams, 'Tabs'>;

export type StackProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
