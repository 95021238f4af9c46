import type { FC, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { layouts, spacing, surfaces, typography } from '../constants/theme';
import type { IconName } from './Icon';
import IconBadge from './IconBadge';
import Tappable from './Tappable';

interface Props {
  icon: IconName;
  title: string;
  onPress: () => void;
  details?: ReactNode;
  note?: string;
  /** The colour of the status stripe. */
  stripe?: string;
  spokenLabel?: string;
  /** Shown at the end, as part of what is tapped. */
  accessory?: ReactNode;
  /** Controls of their own, beside what is tapped and beneath it. */
  action?: ReactNode;
  footer?: ReactNode;
}

const EntryCard: FC<Props> = ({ icon, title, onPress, details, note, stripe, spokenLabel, ...slots }) => (
  <View style={styles.card}>
    <View style={layouts.row}>
      <Tappable aria-label={spokenLabel} onPress={onPress} style={styles.body}>
        <IconBadge icon={icon} />
        <View style={styles.texts}>
          <Text style={typography.heading}>{title}</Text>
          {details ? <Text style={typography.detail}>{details}</Text> : null}
          {note ? (
            <Text numberOfLines={2} style={styles.note}>
              {note}
            </Text>
          ) : null}
        </View>
        {slots.accessory}
      </Tappable>
      {slots.action ? <View style={styles.action}>{slots.action}</View> : null}
    </View>
    {slots.footer ? <View style={styles.footer}>{slots.footer}</View> : null}
    {stripe !== undefined && <View style={[styles.stripe, { backgroundColor: stripe }]} />}
  </View>
);

const styles = StyleSheet.create({
  card: { ...surfaces.card, overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  body: { ...layouts.row, flex: 1, gap: spacing.medium, padding: spacing.medium, paddingLeft: spacing.gutter },
  texts: { flex: 1, gap: 2 },
  note: { ...typography.detail, fontStyle: 'italic' },
  action: { ...layouts.row, maxWidth: '40%', paddingRight: spacing.small },
  footer: { ...layouts.wrappingRow, padding: spacing.medium, paddingLeft: spacing.gutter, paddingTop: 0 },
});

export default EntryCard;
