import type { Step } from '@jorakhata/domain/trade/changes';
import type { Role } from '@jorakhata/domain/trade/lifecycle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { eventText } from '@/services/trade/wording';
import { IconTile } from '../ui/Icon';
import { LongCard } from '../ui/LongCard';
import { Text } from '../ui/Text';
import { ChangeRow } from './ChangeRow';

const TILES = {
  send: { name: 'paper-plane-outline', tone: 'primary' },
  revise: { name: 'refresh-outline', tone: 'primary' },
  requestChange: { name: 'create-outline', tone: 'waiting' },
  reprice: { name: 'pricetag-outline', tone: 'waiting' },
  accept: { name: 'checkmark-done', tone: 'toward' },
  reject: { name: 'close', tone: 'away' },
  cancel: { name: 'ban-outline', tone: 'quiet' },
  merge: { name: 'git-merge-outline', tone: 'quiet' },
  supersede: { name: 'swap-horizontal-outline', tone: 'quiet' },
  unlink: { name: 'unlink-outline', tone: 'quiet' },
} as const;

/** One thing that happened to a proposal, with what was said and what it changed. */
export function StepCard({
  step,
  role,
  name,
}: {
  step: Step;
  role: Role;
  name: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (
    <LongCard
      header={
        <View className="flex-row items-center gap-3 px-3.5 py-2.5">
          <IconTile {...TILES[step.action]} />
          <View className="flex-1 gap-0.5">
            <Text bold>{eventText(t, step, role, name)}</Text>
            {step.note ? <Text>{step.note}</Text> : null}
            <Text size="small" ink="quiet">
              {format.moment(step.at, today)}
            </Text>
          </View>
        </View>
      }
      items={step.changes}
      renderItem={(change, index) => <ChangeRow key={index} change={change} role={role} />}
    />
  );
}
