import { type FC, useState } from 'react';
import { Button, Card, IconBadge } from '../../components';
import { BarRow } from '../../components/charts';
import { colors } from '../../constants/theme';
import { useCatalog, useLocale } from '../../hooks';
import { showFigure } from '../../reports/showFigure';
import type { Report } from '../../reports/types';
import { sumBy } from '../../utils/collections';
import { joinDetails } from '../../utils/text';
import { activityIcon, workoutTitle } from '../../workouts/naming';

const SHOWN_AT_FIRST = 6;

const ActivityShares: FC<Pick<Report, 'activities'>> = ({ activities }) => {
  const { t, format } = useLocale();
  const catalog = useCatalog();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const total = sumBy(activities, ({ minutes }) => minutes);

  return (
    <Card title={t('reports.byActivity')}>
      {catalog &&
        activities
          .slice(0, limit)
          .map(({ activityTypeId, sessions, minutes, distanceKm }) => (
            <BarRow
              key={activityTypeId}
              icon={<IconBadge icon={activityIcon({ activityTypeId }, catalog)} />}
              label={workoutTitle({ activityTypeId, templateId: null }, catalog, t)}
              detail={joinDetails(
                t('common.workoutCount', { count: sessions }),
                distanceKm !== null && showFigure('distanceKm', distanceKm, format),
              )}
              figure={minutes < 60 ? format.duration(minutes) : format.hours(minutes)}
              share={minutes / total}
              color={colors.accent}
            />
          ))}
      {activities.length > limit && (
        <Button isCompact kind="plain" label={t('reports.showAll')} onPress={() => setLimit(Infinity)} />
      )}
    </Card>
  );
};

export default ActivityShares;
