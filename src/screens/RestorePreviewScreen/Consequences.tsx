import type { FC } from 'react';
import { readKeptAt } from '../../backup/storage';
import { Row, RowGroup } from '../../components';
import { useDescribeMoment, useLocale, useStoredData } from '../../hooks';

interface Props {
  /** Whether the phone has records of its own. */
  isReplacing: boolean;
}

const Consequences: FC<Props> = ({ isReplacing }) => {
  const { t } = useLocale();
  const describeMoment = useDescribeMoment();
  const keptAt = useStoredData(['keptAt'], readKeptAt);
  if (!isReplacing) {
    return (
      <RowGroup>
        <Row icon="cog-outline" label={t('restore.nothingReplaced')} detail={t('restore.settingsToo')} />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <Row icon="swap-horizontal" label={t('restore.allReplaced')} detail={t('restore.settingsToo')} />
      <Row
        icon="undo-variant"
        label={t('restore.canGoBack')}
        detail={keptAt ? t('restore.copyReplaced', { when: describeMoment(keptAt) }) : t('restore.copyKept')}
      />
    </RowGroup>
  );
};

export default Consequences;
