import type { FC } from 'react';
import { ChoiceRow, type Option, RowGroup, Section } from '../../components';
import { listDays, weekdayOf, weekRange } from '../../dates';
import { useCore, useLocale, useSettings, useToday } from '../../hooks';
import { type Language, LANGUAGES } from '../../i18n/languages';
import { DISTANCE_UNITS } from '../../utils/distance';
import { useChangeSettings } from './useChangeSettings';

// Each in its own language, so that people find theirs whichever one is shown.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ru: 'Русский',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
};

const FormatsSection: FC = () => {
  const { t, format } = useLocale();
  const settings = useSettings();
  const change = useChangeSettings();
  const phone = useCore().services.readPhoneConventions();
  const week = listDays(weekRange(useToday(), phone.weekStart));

  const weekdays = week.map((day) => ({ value: weekdayOf(day), label: format.heading(day, 'weekday') }));
  const clocks = [
    { value: true, label: t('settings.clock24') },
    { value: false, label: t('settings.clock12') },
  ];
  const units = DISTANCE_UNITS.map((value) => ({ value, label: t(`settings.distanceUnits.${value}`) }));

  function withAutomatic<Value>(options: Option<Value>[], onPhone: Value): Option<Value | null>[] {
    const choice = options.find((option) => option.value === onPhone)?.label;
    return [{ value: null, label: t('settings.automatic', { choice }) }, ...options];
  }

  return (
    <Section title={t('settings.formats')}>
      <RowGroup>
        <ChoiceRow
          icon="translate"
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={settings.language}
          onChange={(language) => change({ language })}
        />
        <ChoiceRow
          icon="calendar-week-begin"
          label={t('settings.weekStart')}
          options={withAutomatic(weekdays, phone.weekStart)}
          value={settings.weekStart}
          onChange={(weekStart) => change({ weekStart })}
        />
        <ChoiceRow
          icon="clock-outline"
          label={t('settings.clock')}
          options={withAutomatic(clocks, phone.uses24Hours)}
          value={settings.uses24Hours}
          onChange={(uses24Hours) => change({ uses24Hours })}
        />
        <ChoiceRow
          icon="map-marker-distance"
          label={t('settings.distance')}
          options={withAutomatic(units, phone.distanceUnit)}
          value={settings.distanceUnit}
          onChange={(distanceUnit) => change({ distanceUnit })}
        />
      </RowGroup>
    </Section>
  );
};

export default FormatsSection;
