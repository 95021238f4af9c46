import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import Animated from 'react-native-reanimated';
import { EntryCard, IconButton, SwipeToDelete } from '../../components';
import { colors } from '../../constants/theme';
import { useAttempt, useDeleteTemplate, useLocale } from '../../hooks';
import type { Template } from '../../templates/types';
import { joinDetails } from '../../utils/text';
import { describeEffort } from '../../workouts/describe';
import { activityIcon, type Catalog } from '../../workouts/naming';
import ReorderHandle from './ReorderHandle';
import { styles } from './styles';
import { type DraggableList, useRowDrag } from './useRowDrag';

interface Props {
  template: Template;
  catalog: Catalog;
  list: DraggableList;
  index: number;
}

const TemplateRow: FC<Props> = ({ template, catalog, list, index }) => {
  const { id, name, defaultTime } = template;
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const attempt = useAttempt();
  const deleteTemplate = useDeleteTemplate();
  const { gesture, style, onLayout } = useRowDrag(list, index);

  return (
    <Animated.View onLayout={onLayout} style={[styles.row, style]}>
      <SwipeToDelete onDelete={() => attempt(() => deleteTemplate(template))}>
        <EntryCard
          icon={activityIcon(template, catalog)}
          title={name}
          details={joinDetails(defaultTime && format.time(defaultTime), describeEffort(template, format))}
          onPress={() => navigation.navigate('TemplateForm', { id })}
          action={
            <>
              <IconButton
                icon="calendar-sync-outline"
                color={colors.accentText}
                label={`${t('planWeeks.title')}: ${name}`}
                onPress={() => navigation.navigate('PlanWeeks', { templateId: id })}
              />
              <ReorderHandle
                name={name}
                gesture={gesture}
                index={index}
                count={catalog.templates.size}
                onMove={(to) => list.move(index, to)}
              />
            </>
          }
        />
      </SwipeToDelete>
    </Animated.View>
  );
};

export default TemplateRow;
