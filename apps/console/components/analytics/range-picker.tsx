import { daysInRange, MAX_RANGE_DAYS, type DayRange, type RangeFault } from '@traffic/contract/analytics';
import { useTranslation } from 'react-i18next';
import { Chips, Column, DateInput, FieldFrame, Notice, Row } from '@/components/shared';
import { space } from '@/constants/theme';
import { daysUpTo } from '@/hooks/use-analytics';
import { useAnalyticsStyles } from './styles/analytics.styles';

const QUICK_RANGES_DAYS = [7, 30, MAX_RANGE_DAYS];

interface RangePickerProps {
  today: string;
  range: DayRange;
  fault: RangeFault | undefined;
  onChange(range: DayRange): void;
}

export function RangePicker({ today, range, fault, onChange }: RangePickerProps) {
  const { t } = useTranslation('analytics');
  const styles = useAnalyticsStyles();
  return (
    <>
      <Row wrap align="flex-end" gap={space.between}>
        <Row gap={space.between} style={styles.half}>
          {(['from', 'to'] as const).map((end) => (
            <FieldFrame grow key={end} label={t(end)}>
              <DateInput label={t(end)} value={range[end]} onChange={(day) => onChange({ ...range, [end]: day })} />
            </FieldFrame>
          ))}
        </Row>
        <Column style={styles.half}>
          <Chips
            label={t('range')}
            options={QUICK_RANGES_DAYS.map((days) => ({ value: days, label: t('lastDays', { days }) }))}
            value={range.to === today ? daysInRange(range.from, range.to) : undefined}
            onChange={(days) => onChange(daysUpTo(today, days))}
          />
        </Column>
      </Row>
      {fault && <Notice tone="danger" text={t(`rangeFaults.${fault}`, { days: MAX_RANGE_DAYS })} />}
    </>
  );
}
