import type { FC } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useAttempt, useCore } from '../../hooks';
import { reorderTemplates } from '../../templates/actions';
import type { Catalog } from '../../workouts/naming';
import TemplateRow from './TemplateRow';
import type { RowDrag } from './useRowDrag';

interface Props {
  ids: string[];
  catalog: Catalog;
}

const TemplateList: FC<Props> = ({ ids, catalog }) => {
  const core = useCore();
  const attempt = useAttempt();
  const heights = useSharedValue(ids.map(() => 0));
  const drag = useSharedValue<RowDrag | null>(null);

  const move = (from: number, to: number): Promise<void> =>
    attempt(async () => {
      const reordered = ids.filter((_id, index) => index !== from);
      reordered.splice(to, 0, ids[from]);
      try {
        await reorderTemplates(core, reordered);
      } catch (error) {
        drag.set(null);
        throw error;
      }
    });

  return (
    <View>
      {Array.from(catalog.templates.values(), (template, index) => (
        <TemplateRow
          key={template.id}
          template={template}
          catalog={catalog}
          list={{ heights, drag, move }}
          index={index}
        />
      ))}
    </View>
  );
};

export default TemplateList;
