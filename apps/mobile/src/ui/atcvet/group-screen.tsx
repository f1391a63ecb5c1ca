import { useMemo } from 'react';

import { useAtcvetTree } from '@/data/catalogue/queries';
import { useCatalogue } from '@/data/catalogue/state';
import { atcvetMessages, filterMessages, searchMessages } from '@/messages/search';

import { SearchX } from '../kit/icons';
import { StateView } from '../kit/states';
import { Text } from '../kit/text';
import { ListLabel, MedicineList } from '../search/medicine-list';
import { go } from '../shell/routes';
import { Screen } from '../shell/screen';

export function GroupScreen({ code }: { code: string }) {
  const { index } = useCatalogue();
  const label = useAtcvetTree().data?.node(code)?.label;
  const { rows } = useMemo(() => index.search('', 'all', { atcvetPrefix: code }), [index, code]);
  const header = (
    <>
      <Text variant="lead" className="px-4 pt-3">
        {label ?? code}
      </Text>
      {rows.length > 0 ? (
        <ListLabel label={searchMessages.results} count={rows.length} />
      ) : (
        <StateView icon={SearchX} title={searchMessages.noResults} reason={atcvetMessages.noMedicines} />
      )}
    </>
  );
  return (
    <Screen title={filterMessages.atcvetChip(code)} kind="detail">
      <MedicineList index={index} rows={rows} onOpen={go.record} header={header} />
    </Screen>
  );
}
