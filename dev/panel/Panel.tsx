import type { FC } from 'react';
import AnalyticsSection from './AnalyticsSection';
import HistorySection from './HistorySection';
import RemindersSection from './RemindersSection';
import StepsSection from './StepsSection';
import WidgetSection from './WidgetSection';

const Panel: FC = () => (
  <aside className="panel">
    <h1>Duskstride preview</h1>
    <p>This panel stands in for the parts of a phone that a browser lacks.</p>
    <HistorySection />
    <RemindersSection />
    <WidgetSection />
    <StepsSection />
    <AnalyticsSection />
  </aside>
);

export default Panel;
