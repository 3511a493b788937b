import { space, type Tone } from '@/constants/theme';
import { Column, Row } from './layout';
import { Label, Text } from './text';

export interface Fact {
  label: string;
  value: string;
  tone?: Tone;
}

/** A row of small labels over their values. */
export function Facts({ facts }: { facts: Fact[] }) {
  return (
    <Row wrap spread align="flex-start" gap={space.between}>
      {facts.map(({ label, value, tone }) => (
        <Column key={label} gap={0} accessible style={{ maxWidth: '100%' }}>
          <Label>{label}</Label>
          <Text variant="title" tone={tone}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
