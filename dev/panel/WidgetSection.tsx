import './widget.css';
import { type FC, useState } from 'react';
import { useStore } from 'zustand';
import { shiftDay, todayAt } from '../../src/dates';
import { previewServices } from '../previewServices';
import WidgetPreview from './WidgetPreview';

const WidgetSection: FC = () => {
  const snapshot = useStore(previewServices.widget.snapshot);
  const [daysAhead, setDaysAhead] = useState(0);
  if (!snapshot) {
    return null;
  }
  const day = snapshot.days[shiftDay(todayAt(previewServices.readClock()), daysAhead)] ?? snapshot.expired;
  const open = (): void => previewServices.links.open(snapshot.link);

  return (
    <section>
      <h2>Home-screen widget</h2>
      <div className="widgets">
        <WidgetPreview size="medium" face={day.medium} onTap={open} />
        <WidgetPreview size="small" face={day.small} onTap={open} />
        <label>
          With the app left closed
          <select value={daysAhead} onChange={({ target }) => setDaysAhead(Number(target.value))}>
            <option value={0}>now</option>
            <option value={1}>tomorrow</option>
            <option value={7}>in a week</option>
            <option value={60}>in two months</option>
          </select>
        </label>
      </div>
    </section>
  );
};

export default WidgetSection;
