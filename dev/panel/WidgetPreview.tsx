import type { FC } from 'react';
import { Icon } from '../../src/components';
import { colors } from '../../src/constants/theme';
import type { WidgetFace, WidgetSize } from '../../src/widget/types';

interface Props {
  size: WidgetSize;
  face: WidgetFace;
  onTap: () => void;
}

const WidgetPreview: FC<Props> = ({ size, face, onTap }) => (
  <button data-testid={`dev-widget-${size}`} className={`widget ${size}`} onClick={onTap}>
    <span className="heading">{face.heading}</span>
    <span className="message">{face.message}</span>
    {face.rows.map(({ title, details, spoken, isDone }, index) => (
      <span key={index} role="img" aria-label={spoken} className="row">
        <Icon
          name={isDone ? 'check-circle' : 'circle-outline'}
          size={18}
          color={isDone ? colors.done : colors.accentText}
        />
        <span className="texts">
          <strong>{title}</strong>
          <span>{details}</span>
        </span>
      </span>
    ))}
    <span className="footer">{face.footer}</span>
  </button>
);

export default WidgetPreview;
