// The forecast slider and the legend.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text, Touchable } from '@/components/shared';
import { usePalette } from '@/hooks/use-theme';
import { roadWidths } from './road-style';
import { useMapStyles } from './styles/map.styles';
import { TimeSlider } from './time-slider';
import { FARTHEST_MIN, STEP_MIN, type TimeSliderProps } from './time-slider.types';

const stopsMin = Array.from({ length: FARTHEST_MIN / STEP_MIN + 1 }, (_, index) => index * STEP_MIN);
const legend = ['green', 'amber', 'red', 'grey'] as const;

export function TimeCard({ horizonMin, onChange }: Pick<TimeSliderProps, 'horizonMin' | 'onChange'>) {
  const { t } = useTranslation('map');
  const styles = useMapStyles();
  const palette = usePalette();
  const nameOf = (minutes: number) => (minutes === 0 ? t('now') : `+${minutes}`);
  const spoken = (minutes: number) => (minutes === 0 ? t('now') : t('inMinutes', { minutes }));
  return (
    <View style={styles.timeCard}>
      <TimeSlider label={t('time')} spoken={spoken(horizonMin)} horizonMin={horizonMin} onChange={onChange} />
      <View style={styles.stops}>
        {stopsMin.map((minutes) => (
          <Touchable
            key={minutes}
            label={spoken(minutes)}
            tabIndex={-1}
            hitSlop={8}
            onPress={() => onChange(minutes)}
            style={styles.stop}
          >
            <Text variant="control" tone={minutes === horizonMin ? 'accent' : 'quiet'} maxFontSizeMultiplier={1.2}>
              {nameOf(minutes)}
            </Text>
          </Touchable>
        ))}
      </View>
      <Row spread wrap gap={4} style={styles.legend}>
        {legend.map((colour) => (
          <Row key={colour} gap={5}>
            <View
              style={[styles.swatch, { height: roadWidths[colour].main * 1.4, backgroundColor: palette.road[colour] }]}
            />
            <Text variant="secondary">{t(`colours.${colour}`)}</Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}
