import { type FC, useState } from 'react';
import { Screen } from '../../components';
import { useStoredData, useToday } from '../../hooks';
import type { StackProps } from '../../navigation/types';
import { readNight } from '../../sleep/storage';
import { readUsualTimes, STARTER_TIMES } from '../../sleep/usualTimes';
import { dayField } from '../../validation/fields';
import SleepForm from './SleepForm';

const SleepFormScreen: FC<StackProps<'SleepForm'>> = ({ route: { params, key } }) => {
  const [nightDate] = useState(dayField.catch(useToday()).parse(params.date));
  const start = useStoredData(['sleep form', key], async (sql) => ({
    edited: params.isNew ? null : await readNight(sql, nightDate),
    usualTimes: (await readUsualTimes(sql)) ?? STARTER_TIMES,
  }));
  return start ? <SleepForm nightDate={nightDate} {...start} /> : <Screen />;
};

export default SleepFormScreen;
