import { recordWords } from '@vdr/catalogue';
import { View } from 'react-native';
import { create } from 'zustand';

import { dismissFailure, useCatalogueState } from '@/data/catalogue/state';
import { SERVED_AS_DEMONSTRATION } from '@/data/platform/demonstration';
import { useStored } from '@/data/stored/store';
import { downloadMessages } from '@/messages/catalogue';
import { commonMessages, problemMessages } from '@/messages/common';

import { IconButton } from '../kit/button';
import { X } from '../kit/icons';
import { Text } from '../kit/text';
import { useCramped } from '../theme/theme';

const useUnreadableTold = create(() => false);

function Banner({ text, onClose }: { text: string; onClose: () => void }) {
  return (
    <View role="alert" className="flex-row items-center border-b border-divider bg-card pl-4 pr-1">
      <Text variant="small" className="min-w-0 flex-1 py-2">
        {text}
      </Text>
      <IconButton label={commonMessages.dismiss} icon={X} onPress={onClose} />
    </View>
  );
}

export function FictitiousMark() {
  const fictitious = useCatalogueState(({ catalogue }) =>
    catalogue ? catalogue.meta.fictitious : SERVED_AS_DEMONSTRATION,
  );
  const cramped = useCramped();
  if (!fictitious) return null;
  return (
    <Text variant="tiny" colour="link" className="bg-link-tint px-4 py-0.5 text-center">
      {cramped ? downloadMessages.fictitiousShort : recordWords.fictitious}
    </Text>
  );
}

/** What every screen says under its header, without blocking anything. */
export function Banners() {
  const failure = useCatalogueState((state) => state.catalogue && state.failure);
  const unreadable = useStored((state) => state.unreadable);
  const told = useUnreadableTold();
  return (
    <>
      <FictitiousMark />
      {failure && <Banner text={downloadMessages.updateFailed(failure)} onClose={dismissFailure} />}
      {unreadable > 0 && !told && (
        <Banner text={problemMessages.unreadable(unreadable)} onClose={() => useUnreadableTold.setState(true)} />
      )}
    </>
  );
}
