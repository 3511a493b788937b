import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type Tone } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone | 'text' | 'onTone' | 'onHeader' | 'onHeaderQuiet';
  centered?: boolean;
}

export function Text({ variant = 'body', tone, centered, style, ...rest }: TextProps) {
  const palette = usePalette();
  const color = palette[tone ?? (variant === 'secondary' || variant === 'label' ? 'quiet' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[typeScale[variant], { color, flexShrink: 1 }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}

/** A small heading in capitals. They are made here because `textTransform` gets the Turkish "i" wrong on phones. */
export function Label({ children, ...rest }: TextProps & { children: string }) {
  const language = useLanguage();
  return (
    <Text variant="label" {...rest}>
      {children.toLocaleUpperCase(language)}
    </Text>
  );
}
