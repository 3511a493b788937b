import Slider from '@react-native-community/slider';
import { usePalette } from '@/hooks/use-theme';
import { useMapStyles } from './styles/map.styles';
import { FARTHEST_MIN, STEP_MIN, type TimeSliderProps } from './time-slider.types';

export function TimeSlider({ label, spoken, horizonMin, onChange }: TimeSliderProps) {
  const palette = usePalette();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: spoken }}
      style={useMapStyles().slider}
      maximumValue={FARTHEST_MIN}
      step={STEP_MIN}
      tapToSeek
      value={horizonMin}
      onValueChange={onChange}
      thumbTintColor={palette.accent}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.outline}
    />
  );
}
