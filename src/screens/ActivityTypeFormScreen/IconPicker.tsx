import { memo } from 'react';
import { View } from 'react-native';
import { activityName } from '../../activities/activityName';
import { BUILTIN_TYPES } from '../../activities/builtins';
import { type ActivityIcon, type ExtraIcon, ICON_CHOICES } from '../../activities/icons';
import { Field, Icon, Tappable } from '../../components';
import { useLocale } from '../../hooks';
import { styles } from './styles';

interface Props {
  icon: string;
  onChange: (icon: string) => void;
}

const IconPicker = ({ icon, onChange }: Props) => {
  const { t } = useLocale();
  const spokenName = (choice: ActivityIcon): string => {
    const type = BUILTIN_TYPES.find((builtin) => builtin.icon === choice);
    return type ? activityName(type, t) : t(`activities.icons.${choice as ExtraIcon}`);
  };

  return (
    <Field label={t('activities.icon')}>
      <View role="radiogroup" aria-label={t('activities.icon')} style={styles.icons}>
        {ICON_CHOICES.map((choice) => (
          <Tappable
            key={choice}
            role="radio"
            aria-checked={choice === icon}
            aria-label={spokenName(choice)}
            onPress={() => onChange(choice)}
            style={[styles.icon, choice === icon && styles.chosenIcon]}
          >
            <Icon name={choice} size={26} />
          </Tappable>
        ))}
      </View>
    </Field>
  );
};

export default memo(IconPicker);
