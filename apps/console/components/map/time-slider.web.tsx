// The browser's own slider, which keyboards and screen readers know. It lies invisibly over the drawn one.
import { useState } from 'react';
import { usePalette } from '@/hooks/use-theme';
import { FARTHEST_MIN, STEP_MIN, type TimeSliderProps } from './time-slider.types';

const THUMB_PX = 18;

export function TimeSlider({ label, spoken, horizonMin, onChange }: TimeSliderProps) {
  const { accent, outline } = usePalette();
  const [focused, setFocused] = useState(false);
  const share = `${(100 * horizonMin) / FARTHEST_MIN}%`;
  return (
    <div style={{ position: 'relative', display: 'flex', alignItems: 'center', height: 32, padding: '0 26px' }}>
      <div
        style={{
          position: 'relative',
          flex: 1,
          height: 4,
          borderRadius: 2,
          background: `linear-gradient(90deg, ${accent} ${share}, ${outline} ${share})`,
        }}
      >
        <div
          style={{
            position: 'absolute',
            left: share,
            top: '50%',
            width: THUMB_PX,
            height: THUMB_PX,
            margin: -THUMB_PX / 2,
            borderRadius: '50%',
            background: accent,
            outline: focused ? `2px solid ${accent}` : undefined,
            outlineOffset: 2,
          }}
        />
      </div>
      <input
        type="range"
        aria-label={label}
        aria-valuetext={spoken}
        max={FARTHEST_MIN}
        step={STEP_MIN}
        value={horizonMin}
        onChange={(event) => onChange(Number(event.target.value))}
        onFocus={(event) => setFocused(event.target.matches(':focus-visible'))}
        onBlur={() => setFocused(false)}
        style={{
          position: 'absolute',
          left: 18,
          width: 'calc(100% - 36px)',
          height: 44,
          margin: 0,
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </div>
  );
}
