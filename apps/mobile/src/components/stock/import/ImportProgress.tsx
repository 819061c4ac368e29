import type { ReactNode } from 'react';
import { Body } from '../../layout/Page';
import { Panel } from '../../ui/Card';
import { Spinner } from '../../ui/Placeholder';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

/** The system turns the spinner, so it moves even while a parser or a commit holds up the bar. */
export function ImportProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  return (
    <Body>
      <Panel>
        <Spinner />
        <Text size="lead" bold className="text-center">
          {label}
        </Text>
        <ProgressBar label={label} fraction={fraction} />
      </Panel>
    </Body>
  );
}
