import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useMeasuredWidth } from '../../hooks';
import Line from './Line';
import { type DatedValue, placeValues, valueAxis } from './scales';

interface Props {
  /** At least two, oldest first. */
  values: readonly DatedValue[];
}

const HEIGHT = 48;

/** Silent: the control around it carries the summary. */
const Sparkline: FC<Props> = ({ values }) => {
  const [width, onLayout] = useMeasuredWidth();
  const range = { from: values[0].date, to: values[values.length - 1].date };
  return (
    <View aria-hidden onLayout={onLayout} style={styles.sparkline}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Line points={placeValues(values, range, valueAxis(values, HEIGHT), width)} width={width} height={HEIGHT} />
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  sparkline: { height: HEIGHT },
});

export default Sparkline;
