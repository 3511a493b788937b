import type { Device } from '@traffic/contract/devices';
import type { JunctionDetail } from '@traffic/contract/junctions';
import { approachLabel } from '@traffic/core/graph';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Column, LeaveGuard, Notice, NumberField, Row, Text, TextField } from '@/components/shared';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useRsmpForm } from '@/hooks/use-rsmp-form';
import { DetectorFields } from './detector-fields';

const GROUP_FIELD_WIDTH = 96;
const asTyped = { autoCapitalize: 'none', autoCorrect: false } as const;

function NamedFields({ name, children }: { name: string; children: ReactNode }) {
  return (
    <Column gap={space.tight} role="group" aria-label={name}>
      <Text variant="title">{name}</Text>
      <Row align="flex-start">{children}</Row>
    </Column>
  );
}

/** With no device, it adds one. */
export function RsmpEditor({ junction, device }: { junction: JunctionDetail; device?: Device }) {
  const { t } = useTranslation(['rsmp', 'common']);
  const format = useFormat();
  const { form, plan, planChanged, save, action } = useRsmpForm(junction, device);
  const { control } = form;
  const approachNames = junction.approaches.map((approach) => format.phrase(approachLabel(approach)));

  return (
    <>
      {planChanged ? <Notice text={t('planChanged')} /> : <Text variant="secondary">{t('intro')}</Text>}
      <Card label={t('connection')}>
        <TextField control={control} name="name" label={t('name')} />
        <TextField {...asTyped} control={control} name="settings.siteId" label={t('siteId')} hint={t('siteIdHint')} />
        <TextField {...asTyped} control={control} name="settings.componentId" label={t('componentId')} />
        <TextField
          {...asTyped}
          secureTextEntry
          autoComplete="new-password"
          control={control}
          name="settings.securityCode"
          label={t('securityCode')}
          hint={t(device ? 'keepCode' : 'codeHint')}
        />
      </Card>
      <Card label={t('limits')}>
        <NumberField control={control} name="settings.timePlan" label={t('timePlan')} />
        <NumberField control={control} name="settings.fallbackMin" label={t('fallbackMin')} />
        <NumberField
          blank={null}
          control={control}
          name="settings.cabinetLimitSec"
          label={t('cabinetLimitSec')}
          hint={t('cabinetLimitHint')}
        />
      </Card>
      <Card label={t('phases')}>
        <Text variant="secondary">{t('phasesHint')}</Text>
        {plan.phases.map(({ name }, index) => (
          <NamedFields key={index} name={t('phase', { name })}>
            <NumberField grow blank={null} control={control} name={`settings.phases.${index}.band`} label={t('band')} />
            <NumberField
              grow
              control={control}
              name={`settings.phases.${index}.baseGreenSec`}
              label={t('baseGreenSec')}
            />
            <NumberField
              grow
              blank={null}
              control={control}
              name={`settings.phases.${index}.holdInput`}
              label={t('holdInput')}
            />
          </NamedFields>
        ))}
      </Card>
      <Card label={t('groups')}>
        <Text variant="secondary">{t('groupsHint')}</Text>
        <Row wrap align="flex-start">
          {plan.groups.map(({ name }, index) => (
            <View key={index} style={{ width: GROUP_FIELD_WIDTH }}>
              <NumberField control={control} name={`settings.groups.${index}.position`} label={name} />
            </View>
          ))}
        </Row>
      </Card>
      <Card label={t('priority')}>
        <Text variant="secondary">{t('priorityHint')}</Text>
        {approachNames.map((name, index) => (
          <NamedFields key={index} name={name}>
            <TextField
              {...asTyped}
              grow
              control={control}
              name={`settings.approaches.${index}.signalGroupId`}
              label={t('signalGroupId')}
            />
            <NumberField
              grow
              blank={null}
              control={control}
              name={`settings.approaches.${index}.route`}
              label={t('route')}
            />
          </NamedFields>
        ))}
      </Card>
      <DetectorFields form={form} approachNames={approachNames} />
      <Button label={t('common:save')} action={action} onPress={save} />
      <LeaveGuard control={control} />
    </>
  );
}
