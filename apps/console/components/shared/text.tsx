import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-format';
import { themedStyles } from '@/hooks/use-theme';

// From style sheets, which a browser turns into classes once. Inline styles would be compiled at every render.
const variants = StyleSheet.create(typeScale);
const layout = StyleSheet.create({ shrinking: { flexShrink: 1 }, centered: { textAlign: 'center' } });
const useInks = themedStyles((palette) => ({
  text: { color: palette.text },
  quiet: { color: palette.quiet },
  accent: { color: palette.accent },
  danger: { color: palette.danger },
  caution: { color: palette.caution },
  good: { color: palette.good },
  info: { color: palette.info },
  priority: { color: palette.priority },
  onTone: { color: palette.onTone },
  onHeader: { color: palette.onHeader },
  onHeaderQuiet: { color: palette.onHeaderQuiet },
}));

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: keyof ReturnType<typeof useInks>;
  centered?: boolean;
}

export function Text({ variant = 'body', tone, centered, style, ...rest }: TextProps) {
  const ink = useInks()[tone ?? (variant === 'secondary' || variant === 'label' ? 'quiet' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[variants[variant], ink, layout.shrinking, centered && layout.centered, style]}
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
