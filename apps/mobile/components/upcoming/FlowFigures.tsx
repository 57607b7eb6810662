import type { MoneyFlow } from '@planner/core';
import type { ReactElement } from 'react';
import { directionInk, signedText } from '@/components/shared/amounts';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';

/** Money in, money out and net, on one line where they fit. */
export function FlowFigures({ flow, testID }: { flow: MoneyFlow; testID?: string }): ReactElement {
  const { money } = useHousehold();
  return (
    <Row wrap gap={12} style={{ rowGap: 0 }} testID={testID}>
      {(['moneyIn', 'moneyOut', 'net'] as const).map((figure) => (
        <Text key={figure} variant="caption">
          {`${t(`upcoming.flow.${figure}`)} `}
          <Text variant="badge" ink={figure === 'net' ? directionInk(flow.net) : 'body'}>
            {figure === 'net' ? signedText(flow.net, money) : money.show(flow[figure])}
          </Text>
        </Text>
      ))}
    </Row>
  );
}
