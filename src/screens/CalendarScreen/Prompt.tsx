import { memo } from 'react';
import { View } from 'react-native';
import BackupNote from './BackupNote';
import { styles } from './styles';
import { useUsualNightOffer } from './useUsualNightOffer';
import UsualNightCard from './UsualNightCard';

/** At most one slim card sits above the template strip. */
const Prompt = () => {
  const times = useUsualNightOffer();
  return <View style={styles.prompt}>{times ? <UsualNightCard times={times} /> : <BackupNote />}</View>;
};

export default memo(Prompt);
