import { type FC, useContext } from 'react';
import { View } from 'react-native';
import { InView } from '../inView';
import { styles } from './styles';

/** Goes around all of the view that holds it. */
const StreakOutline: FC = () => <View testID={useContext(InView) ? 'bad-streak' : undefined} style={styles.streak} />;

export default StreakOutline;
