import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { useIsSmallPhone } from '@/hooks/use-theme';
import { Badge, type BadgeProps } from './badge';
import { Icon, IconDisc, type IconName } from './icon';
import { Column, Divider, Row } from './layout';
import { useCardStyles } from './styles/card.styles';
import { Label, Text } from './text';
import { Touchable } from './touchable';

interface CardProps {
  /** The small heading in capitals. */
  label?: string;
  /** Beside the heading: a link Button or a Badge. */
  aside?: ReactNode;
  /** The card that needs the user's decision. */
  emphasised?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ label, aside, emphasised, style, children }: CardProps) {
  const styles = useCardStyles();
  return (
    <View style={[styles.card, emphasised && styles.emphasised, style]}>
      {(label !== undefined || aside) && (
        <Row spread style={styles.heading}>
          <Label role="heading">{label ?? ''}</Label>
          {aside}
        </Row>
      )}
      {children}
    </View>
  );
}

export interface RecordRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  badge?: BadgeProps;
  /** After the badge. Not a control, if the row is in a card that can be pressed. */
  trailing?: ReactNode;
}

/** Icon disc, title over subtitle, and a badge. */
export function RecordRow({ icon, tone, title, subtitle, badge, trailing }: RecordRowProps) {
  // Beside the text, a badge would leave it a word to a line.
  const badgeBelow = useIsSmallPhone();
  return (
    <Row gap={10}>
      <IconDisc name={icon} tone={tone} />
      <Column grow gap={0}>
        <Text variant="title">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {badge && badgeBelow && (
          <Row style={{ paddingTop: space.tight }}>
            <Badge {...badge} />
          </Row>
        )}
      </Column>
      {badge && !badgeBelow && <Badge {...badge} />}
      {trailing}
    </Row>
  );
}

interface RecordCardProps extends RecordRowProps {
  /** Under the hairline, at left. */
  facts?: string;
  /** Under the hairline, at right. */
  link?: string;
  /** Its detail is open beside the list. */
  selected?: boolean;
  onPress?(): void;
  children?: ReactNode;
}

export function RecordCard({ facts, link, selected, onPress, children, ...row }: RecordCardProps) {
  const styles = useCardStyles();
  const style = [styles.card, selected && styles.emphasised];
  const content = (
    <>
      <RecordRow {...row} />
      {children}
      {Boolean(facts || link) && (
        <>
          <Divider />
          <Row spread>
            <Text variant="secondary">{facts}</Text>
            {link ? (
              <Row gap={space.tight}>
                <Text variant="control" tone="accent">
                  {link}
                </Text>
                <Icon name="chevron-forward" size={13} tone="accent" />
              </Row>
            ) : null}
          </Row>
        </>
      )}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  const label = [row.title, row.subtitle, row.badge?.label, facts, link].filter(Boolean).join(', ');
  return (
    // The label knows nothing of the children's text, so a card that has some is named by its content.
    <Touchable label={label} aria-label={children ? undefined : label} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}
