import { CALCULATOR_SECTIONS } from '@/domain/calculators/table';
import { tabNames } from '@/messages/common';

import { Labelled, RowsCard } from '../kit/card';
import { LinkRow } from '../kit/rows';
import { Text } from '../kit/text';
import { go } from '../shell/routes';
import { Page, Screen } from '../shell/screen';

export function CalculatorsScreen() {
  return (
    <Screen title={tabNames.calculators} kind="tab">
      <Page>
        {CALCULATOR_SECTIONS.map(({ title, calculators }) => (
          <Labelled key={title} label={title}>
            <RowsCard>
              {calculators.map(({ id, name }) => (
                <LinkRow key={id} onPress={() => go.calculator(id)}>
                  <Text variant="strong">{name}</Text>
                </LinkRow>
              ))}
            </RowsCard>
          </Labelled>
        ))}
      </Page>
    </Screen>
  );
}
